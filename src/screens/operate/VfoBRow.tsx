import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  Column,
  Row,
  Sheet,
  SPACING,
  Tag,
  Text,
  Touchable,
  useDisclosure,
  useToast,
} from '../../../components';
import { formatFrequency, formatMode } from '../../components/format';
import { useRadioModel } from '../../hooks/useConnection';
import { useHasParameter, useParameter, useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { useIsOnAir } from '../../hooks/useTransmit';
import { useSubReceiverVfo } from '../../hooks/useTuning';
import {
  getTransmitVfo,
  SECONDARY_VFOS,
  type SecondaryVfo,
} from '../../services/controls/SecondaryVfos';
import { DualWatchControls } from '../controls/DualWatchControls';
import { ParameterSwitch } from '../controls/parameterControls';
import { SecondaryVfoTuner } from '../controls/SecondaryVfoTuner';
import { useHasLargeText } from '../controls/useHasLargeText';

/** VFO B with the swap, copy and dual watch chips, and a separate Sub receiver while it is on. */
export function VfoBRow(): ReactNode {
  const { tuning } = useServices();
  const isSatelliteMode = useRadioState((state) => state.isSatelliteMode);
  const isDualWatch = useRadioState((state) => state.isDualWatch);
  const hasSubRow = useSubReceiverVfo() === 'Sub' && (isDualWatch || isSatelliteMode);
  return (
    <>
      {!isSatelliteMode && (
        <SecondaryVfoRow vfo="B" label="VFO B">
          <Chip
            label="Swap VFO A and B"
            text=""
            icon={ArrowUpDown}
            onPress={() => void tuning.swapVfos()}
          />
          <Chip label="Copy VFO A to B" text="A=B" onPress={() => void tuning.equalizeVfos()} />
          <DualWatchChip />
        </SecondaryVfoRow>
      )}
      {hasSubRow && (
        <SecondaryVfoRow vfo="Sub" label="Sub">
          <Chip
            label="Swap Main and Sub"
            text="Main/Sub"
            icon={ArrowUpDown}
            onPress={() => void tuning.exchangeMainAndSub()}
          />
        </SecondaryVfoRow>
      )}
    </>
  );
}

function SecondaryVfoRow({
  vfo,
  label,
  children,
}: {
  vfo: SecondaryVfo;
  label: string;
  children: ReactNode;
}): ReactNode {
  const sheet = useDisclosure();
  const frequencyHz = useRadioState((state) => state[SECONDARY_VFOS[vfo].frequencyName]);
  const mode = useRadioState((state) => formatMode(state[SECONDARY_VFOS[vfo].modeName]));
  const transmitVfo = useRadioState(getTransmitVfo);
  const isTransmitting = useIsOnAir() && transmitVfo === vfo;
  const isSubReceiver = useSubReceiverVfo() === vfo;
  const frequency = frequencyHz > 0 ? formatFrequency(frequencyHz) : '';
  const emptyText = useHasParameter(SECONDARY_VFOS[vfo].frequencyName) ? '–' : 'Not set';
  const detail = frequencyHz > 0 ? mode : emptyText;
  return (
    <Row gap="xs">
      <Touchable
        label={`${label}: ${frequency} ${detail}`}
        hitSlop={{ bottom: SPACING.sm }}
        onPress={sheet.open}
        style={styles.summary}
      >
        <Tag text={isTransmitting ? 'TX' : vfo} color={isTransmitting ? 'danger' : 'info'} />
        <View style={styles.readout}>
          <Text
            variant="subheading"
            weight="medium"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.1}
          >
            {frequency}
          </Text>
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.1}>
            {detail}
          </Text>
        </View>
      </Touchable>
      {children}
      {sheet.isOpen && (
        <Sheet title={isSubReceiver ? 'Sub receiver' : label} onClose={sheet.close}>
          <SecondaryVfoTuner vfo={vfo} label={label} />
          {isSubReceiver && (
            <Column gap="none">
              <ParameterSwitch
                name="isDualWatch"
                label="Dual watch"
                description="Hear both receivers at once"
              >
                <DualWatchControls />
              </ParameterSwitch>
            </Column>
          )}
        </Sheet>
      )}
    </Row>
  );
}

function DualWatchChip(): ReactNode {
  const showToast = useToast();
  const [isDualWatch, setIsDualWatch] = useParameter('isDualWatch');
  // With large text, a 23 cm frequency fits only beside the bare icon.
  const text = useHasLargeText() ? '' : 'Dual';
  const reason = `The ${useRadioModel()?.name} has one receiver, so it can’t play two frequencies at once.`;
  if (!useHasParameter('isDualWatch')) {
    // It looks disabled but takes a tap, in order to say why.
    return (
      <Chip
        label="Dual watch, unavailable"
        accessibilityHint={reason}
        text={text}
        icon={Headphones}
        onPress={() => showToast(reason, 'info')}
        style={styles.unavailable}
      />
    );
  }
  return (
    <Chip
      role="switch"
      label="Dual watch"
      aria-checked={isDualWatch}
      text={text}
      icon={Headphones}
      isSelected={isDualWatch}
      color={isDualWatch ? 'info' : 'text'}
      onPress={() => setIsDualWatch(!isDualWatch)}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: 38, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  readout: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  unavailable: { opacity: 0.4 },
});
