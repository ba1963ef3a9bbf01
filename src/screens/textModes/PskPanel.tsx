import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { ConversationView } from '../../components/conversation/ConversationView';
import { useHasTransmitter } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import { useDecoderFrequencyHz, useTextPreferences, useTextSender } from '../../hooks/useTextModes';
import type { PskMode } from '../../services/modes/text/modem';
import { ToggleChip } from './ToggleChip';

export function PskPanel({ mode }: { mode: PskMode }): ReactNode {
  const { textPreferences } = useServices();
  const { hasPskAfc } = useTextPreferences();
  const hasTransmitter = useHasTransmitter();
  return (
    <ConversationView mode={mode}>
      {hasTransmitter && <TransmitOffsetChip />}
      <ToggleChip
        label="AFC"
        isOn={hasPskAfc}
        onChange={(isOn) => textPreferences.update({ hasPskAfc: isOn })}
      />
    </ConversationView>
  );
}

function TransmitOffsetChip(): ReactNode {
  const { textSender } = useServices();
  const frequencyHz = useDecoderFrequencyHz('psk');
  const { heldPskFrequencyHz } = useTextSender();
  const isHeld = heldPskFrequencyHz !== undefined;
  const text = `TX ${heldPskFrequencyHz ?? frequencyHz} Hz`;
  return (
    <ToggleChip
      label={`Hold ${text}`}
      text={text}
      icon={isHeld ? Lock : LockOpen}
      isOn={isHeld}
      onChange={(isOn) => textSender.setPskFrequencyHeld(isOn)}
    />
  );
}
