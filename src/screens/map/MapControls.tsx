import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, IconButton, SPACING, TOUCH_TARGET_SIZE } from '../../../components';
import { getUncoveredSize, type Viewport } from '../../services/map/Globe';

const BUTTON_PITCH = TOUCH_TARGET_SIZE + SPACING.sm;
const COLUMN_HEIGHT = 3 * BUTTON_PITCH;

interface MapControlsProps {
  viewport: Viewport;
  onZoom: (factor: number) => void;
  onRecenter: () => void;
}

/** The buttons take their space from the longer side, which does not limit the globe's size. */
function getDirection(viewport: Viewport): 'row' | 'column' {
  const { width, height } = getUncoveredSize(viewport);
  return width > height && height >= COLUMN_HEIGHT ? 'column' : 'row';
}

/** Returns viewport without the strip that MapControls covers. */
export function addControlsInset(viewport: Viewport): Viewport {
  const { insets } = viewport;
  const edge = getDirection(viewport) === 'column' ? 'right' : 'bottom';
  return { ...viewport, insets: { ...insets, [edge]: insets[edge] + BUTTON_PITCH } };
}

export function MapControls({ viewport, onZoom, onRecenter }: MapControlsProps): ReactNode {
  const styles = useStyles();
  const { right, bottom } = viewport.insets;
  return (
    <View style={[styles.controls, { right, bottom, flexDirection: getDirection(viewport) }]}>
      <IconButton style={styles.button} label="Zoom in" icon={Plus} onPress={() => onZoom(2)} />
      <IconButton style={styles.button} label="Zoom out" icon={Minus} onPress={() => onZoom(0.5)} />
      <IconButton
        style={styles.button}
        label="Recentre the map"
        icon={LocateFixed}
        onPress={onRecenter}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  controls: { position: 'absolute', gap: SPACING.xs, margin: SPACING.sm },
  button: { borderWidth: 1, borderColor: colors.border },
}));
