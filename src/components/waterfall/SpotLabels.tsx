import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, Icon, RADIUS, SPACING, Touchable } from '../../../components';
import { useOpenLookup } from '../../hooks/useOpenLookup';
import { useServices } from '../../hooks/useServices';
import { useSpots } from '../../hooks/useSpots';
import { clamp } from '../../services/common/numbers';
import { layoutSpotLabels } from '../../services/spots/layoutSpotLabels';
import type { Spot } from '../../services/spots/Spot';
import { Callsign, spellCallsign } from '../Callsign';
import { useOpenSpot } from '../spots/useOpenSpot';
import type { Axis } from './axis';

const LABEL_HEIGHT = 18;
const ROW_HEIGHT = LABEL_HEIGHT + SPACING.xs;
const MAX_ROW_COUNT = 4;
/** The advance of JetBrains Mono at the size of the "micro" variant. */
const CHARACTER_WIDTH = 6.6;
const LABEL_PADDING = 7;
const ICON_SIZE = 11;
const HIT_SLOP = { top: SPACING.xs, bottom: ROW_HEIGHT, left: 2, right: 2 };

function getLabelWidth({ call, alertPattern }: Spot): number {
  const iconWidth = alertPattern ? ICON_SIZE + SPACING.xs : 0;
  return Math.ceil(call.length * CHARACTER_WIDTH) + iconWidth + 2 * LABEL_PADDING;
}

function getRowTop(rowIndex: number): number {
  return SPACING.xs + rowIndex * ROW_HEIGHT;
}

/** The spots within axis, as labels above the spectrum, which is height points tall. */
export function SpotLabels({ axis, height }: { axis: Axis; height: number }): ReactNode {
  const styles = useStyles();
  const openLookup = useOpenLookup();
  const { tuning } = useServices();
  const openSpot = useOpenSpot();
  const rowCount = clamp(Math.floor(height / ROW_HEIGHT) - 1, 1, MAX_ROW_COUNT);
  const labels = layoutSpotLabels(useSpots(), { ...axis, rowCount }, getLabelWidth);
  return (
    <>
      {labels.map(({ spot, signalX, rowIndex }) => (
        <View
          key={spot.id}
          style={[
            styles.pointer,
            spot.alertPattern !== undefined && styles.alert,
            { left: signalX, top: getRowTop(rowIndex), height: height - getRowTop(rowIndex) },
          ]}
        />
      ))}
      {labels.map(({ spot, left, width, rowIndex }) => {
        const isAlert = spot.alertPattern !== undefined;
        return (
          <Touchable
            key={spot.id}
            label={`Tune to ${spellCallsign(spot.call)}${isAlert ? ', alert' : ''}`}
            hitSlop={HIT_SLOP}
            onPress={() => !tuning.refuseIfLocked() && openSpot(spot)}
            onLongPress={() => openLookup(spot.call)}
            style={[
              styles.label,
              isAlert && styles.alert,
              { left, width, top: getRowTop(rowIndex) },
            ]}
          >
            {isAlert && <Icon glyph={Bell} size={ICON_SIZE} color="background" />}
            <Callsign
              call={spot.call}
              variant="micro"
              color={isAlert ? 'background' : 'text'}
              allowFontScaling={false}
            />
          </Touchable>
        );
      })}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  pointer: {
    position: 'absolute',
    width: 1,
    opacity: 0.45,
    backgroundColor: colors.textSecondary,
    pointerEvents: 'none',
  },
  label: {
    position: 'absolute',
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.border,
  },
  alert: { backgroundColor: colors.alert },
}));
