import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row, SPACING, Tag, Touchable, useToast } from '../../../components';
import { formatHertz } from '../../components/format';
import { formatShift, formatTone } from '../../components/formatControls';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { useIsTuningLocked } from '../../hooks/useTuning';
import { getShiftHz } from '../../services/controls/Repeater';
import { getToneSetting } from '../../services/controls/tones';
import type { RadioState } from '../../services/radio/RadioState';
import { type MorePage, MoreSheet } from '../controls/MoreSheet';

const SATELLITE_MESSAGE = 'Satellite mode is on at the radio: Main receives and Sub transmits.';

function describeDuplex({ duplex, duplexOffsetHz, isSatelliteMode }: RadioState): string | false {
  const isInUse = duplex !== 'simplex' && !isSatelliteMode;
  return isInUse && `DUP${duplex === 'minus' ? '−' : '+'} ${formatHertz(duplexOffsetHz)}`;
}

function describeSplit(state: RadioState): string | false {
  return state.isSplit && !state.isSatelliteMode && `Split ${formatShift(getShiftHz(state))}`;
}

/** Everything that makes the radio receive or transmit differently from what the dial suggests. */
export function Indicators(): ReactNode {
  const { parameters, tuning } = useServices();
  const showToast = useToast();
  const [page, setPage] = useState<MorePage>();
  const offset = useRadioState((state) => formatShift(state.ritOffsetHz));
  const indicators = [
    {
      text: useIsTuningLocked() && 'Locked',
      hint: 'Unlocks tuning',
      onPress: () => tuning.preferences.update({ isLocked: false }),
    },
    { text: useRadioState(describeSplit), onPress: () => setPage('Split') },
    { text: useRadioState(describeDuplex), onPress: () => setPage('Repeater') },
    {
      text: useRadioState((state) => state.mode.name === 'FM' && formatTone(getToneSetting(state))),
      onPress: () => setPage('Repeater'),
    },
    {
      text: useRadioState((state) => state.isRitOn) && `RIT ${offset}`,
      onPress: () => setPage('RIT'),
    },
    {
      text: useRadioState((state) => state.isXitOn) && `XIT ${offset}`,
      onPress: () => setPage('RIT'),
    },
    {
      text: useRadioState((state) => state.isSatelliteMode) && 'Satellite',
      onPress: () => showToast(SATELLITE_MESSAGE, 'info'),
    },
    {
      text: useRadioState((state) => state.isSubSelected) && 'Sub selected at the radio',
      hint: 'Selects Main',
      onPress: () => void parameters.write('isSubSelected', false),
    },
  ];
  return (
    <>
      <Row gap="xs" isWrapping style={styles.row}>
        {indicators.map(
          ({ text, hint, onPress }, index) =>
            text && (
              <Touchable
                key={index}
                label={text}
                accessibilityHint={hint}
                hitSlop={SPACING.sm}
                onPress={onPress}
                style={styles.indicator}
              >
                <Tag text={text} color="accent" />
              </Touchable>
            ),
        )}
      </Row>
      {page && <MoreSheet initialPage={page} onClose={() => setPage(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingHorizontal: SPACING.lg },
  indicator: { paddingBottom: SPACING.sm },
});
