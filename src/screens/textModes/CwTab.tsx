import Crosshair from 'lucide-react-native/icons/crosshair';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  IconButton,
  Notice,
  Row,
  Sheet,
  type SheetProps,
  Slider,
  SwitchRow,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
  useDisclosure,
} from '../../../components';
import { ConversationView } from '../../components/conversation/ConversationView';
import { useHasTransmitter } from '../../hooks/useConnection';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import {
  useDecoderFrequencyHz,
  useKeyerSpeedWpm,
  useTextPreferences,
} from '../../hooks/useTextModes';
import { MAX_SPEED_WPM, MIN_SPEED_WPM } from '../../services/modes/cw/morse';

/** Closer than this, the other station hears an answer in any CW filter. */
const ZERO_BEAT_TOLERANCE_HZ = 25;

export function CwTab(): ReactNode {
  const { textReceiver } = useServices();
  const hasTransmitter = useHasTransmitter();
  const frequencyHz = useDecoderFrequencyHz('cw');
  const pitchHz = useRadioState((state) => state.cwPitchHz);
  const isOffPitch = Math.abs(frequencyHz - pitchHz) > ZERO_BEAT_TOLERANCE_HZ;
  const zeroBeatChip = (
    <Chip
      label="Zero beat"
      icon={Crosshair}
      color="accent"
      onPress={() => textReceiver.tuneToSignal('cw')}
    />
  );
  return (
    <ConversationView mode="CW" tuningAction={isOffPitch ? zeroBeatChip : undefined}>
      {hasTransmitter && <SpeedStepper />}
    </ConversationView>
  );
}

function SpeedStepper(): ReactNode {
  const { cwKeyer } = useServices();
  const speedWpm = useKeyerSpeedWpm();
  const sheet = useDisclosure();
  return (
    <Row gap="xs">
      <IconButton
        label="Slower"
        icon={Minus}
        isDisabled={speedWpm <= MIN_SPEED_WPM}
        onPress={() => cwKeyer.setSpeed(speedWpm - 1)}
      />
      <Touchable label={`Keyer: ${speedWpm} WPM`} onPress={sheet.open} style={styles.speed}>
        <Text weight="semibold" isTabular>
          {speedWpm} WPM
        </Text>
      </Touchable>
      <IconButton
        label="Faster"
        icon={Plus}
        isDisabled={speedWpm >= MAX_SPEED_WPM}
        onPress={() => cwKeyer.setSpeed(speedWpm + 1)}
      />
      {sheet.isOpen && <KeyerSheet onClose={sheet.close} />}
    </Row>
  );
}

function KeyerSheet({ onClose }: SheetProps): ReactNode {
  const { cwKeyer, textPreferences } = useServices();
  const speedWpm = useKeyerSpeedWpm();
  const { hasSidetone } = useTextPreferences();
  return (
    <Sheet title="Keyer" onClose={onClose}>
      <Slider
        label="Speed"
        value={speedWpm}
        valueText={`${speedWpm} WPM`}
        minimum={MIN_SPEED_WPM}
        maximum={MAX_SPEED_WPM}
        onChange={(value) => cwKeyer.setSpeed(value)}
      />
      <SwitchRow
        label="Sidetone"
        description="Hear your own keying on the phone."
        isOn={hasSidetone}
        onChange={(isOn) => textPreferences.update({ hasSidetone: isOn })}
      />
      <Notice text="The radio’s keyer sends 6 to 48 WPM. At 5, 49 and 50 WPM the radio changes to a data mode while Fardial keys a tone on the same frequency." />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  speed: {
    minWidth: 76,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
