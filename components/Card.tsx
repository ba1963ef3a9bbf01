import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyles, SurfaceContext } from './theme';
import { RADIUS, SPACING } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return (
    <SurfaceContext value="card">
      <View {...props} style={[useStyles().card, style]} />
    </SurfaceContext>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={useStyles().list}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  list: { gap: 0, paddingVertical: 0 },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
