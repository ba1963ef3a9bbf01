import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  type ColorName,
  createStyles,
  RADIUS,
  SPACING,
  Text,
  withOpacity,
} from '../../../components';
import { useRadioState } from '../../hooks/useRadioState';
import { useIsOnAir } from '../../hooks/useTransmit';
import { useFilterWidthHz, useSubReceiverVfo } from '../../hooks/useTuning';
import { containsFrequency } from '../../services/common/numbers';
import { getTransmitVfo, SECONDARY_VFOS } from '../../services/controls/SecondaryVfos';
import { getPassband } from '../../services/radio/radioModes';
import { getReceiveFrequencyHz, getTransmitFrequencyHz } from '../../services/radio/RadioState';
import { type Axis, getAxisX } from './axis';
import { VfoMarker } from './VfoMarker';

const NO_PASSBAND = { lowerHz: 0, upperHz: 0 };

interface MarkerProps {
  axis: Axis;
  labelTop: number;
}

/** Marks VFO A, and VFO B or Sub. One in use beyond the span gets a pointer at the edge. */
export function VfoMarkers({ axis, labelTop }: MarkerProps): ReactNode {
  const isOnAir = useIsOnAir();
  const transmitVfo = useRadioState(getTransmitVfo);
  const isTransmittingOnA = isOnAir && transmitVfo === 'A';
  const frequencyHz = useRadioState(
    isTransmittingOnA ? getTransmitFrequencyHz : getReceiveFrequencyHz,
  );
  const passband = getPassband(
    useRadioState((state) => state.mode.name),
    useFilterWidthHz(),
  );

  const subReceiverVfo = useSubReceiverVfo();
  const isDualWatch = useRadioState((state) => state.isDualWatch);
  const listenedVfo = (isDualWatch && subReceiverVfo) || 'B';
  const otherVfo = transmitVfo === 'A' ? listenedVfo : transmitVfo;
  const { frequencyName, modeName } = SECONDARY_VFOS[otherVfo];
  const otherHz = useRadioState((state) => state[frequencyName]);
  // Only VFO A's filter width is known.
  const hasSameMode = useRadioState((state) => state[modeName].name === state.mode.name);
  const isOtherInUse = otherHz > 0 && (isDualWatch || transmitVfo !== 'A');
  const otherColor = isOnAir && transmitVfo === otherVfo ? 'danger' : 'info';
  return (
    <>
      {(isOtherInUse || (containsFrequency(axis, otherHz) && otherHz !== frequencyHz)) && (
        <>
          <VfoMarker
            axis={axis}
            frequencyHz={otherHz}
            passband={isOtherInUse && hasSameMode ? passband : NO_PASSBAND}
            color={otherColor}
          />
          <MarkerLabel
            axis={axis}
            labelTop={labelTop}
            name={otherVfo}
            frequencyHz={otherHz}
            color={otherColor}
          />
        </>
      )}
      <VfoMarker
        axis={axis}
        frequencyHz={frequencyHz}
        passband={passband}
        color={isTransmittingOnA ? 'danger' : 'accent'}
      />
    </>
  );
}

function MarkerLabel({
  axis,
  labelTop,
  name,
  frequencyHz,
  color,
}: MarkerProps & { name: string; frequencyHz: number; color: ColorName }): ReactNode {
  const styles = useStyles();
  const x = getAxisX(axis, frequencyHz);
  const megahertz = (frequencyHz / 1e6).toFixed(3);
  let text = name;
  if (x < 0) text = `‹ ${name} ${megahertz}`;
  if (x > axis.width) text = `${name} ${megahertz} ›`;
  const position =
    x < axis.width / 2 ? { left: Math.max(0, x) } : { right: Math.max(0, axis.width - x) };
  return (
    <View
      role="img"
      aria-label={`${name} marker at ${megahertz} MHz`}
      style={[styles.label, position, { top: labelTop }]}
    >
      <Text variant="micro" weight="semibold" color={color} isTabular allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  label: {
    position: 'absolute',
    margin: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.tag,
    backgroundColor: withOpacity(colors.background, 0.85),
    pointerEvents: 'none',
  },
}));
