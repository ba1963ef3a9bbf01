import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { Chip } from '../../../components';
import { usePendingCall } from '../../hooks/useQuickLog';
import { useServices } from '../../hooks/useServices';
import type { TextMode } from '../../services/modes/text/modem';
import { spellCallsign } from '../Callsign';

/** Shows the station being worked, and opens its log form. */
export function ContactChip({ mode }: { mode: TextMode }): ReactNode {
  const { quickLog, textReceiver } = useServices();
  const call = usePendingCall();
  return (
    <Chip
      label={call ? `Log ${spellCallsign(call)}` : 'Log the contact'}
      text={call || 'Log'}
      icon={SquarePen}
      color="info"
      isSelected={Boolean(call)}
      onPress={() => quickLog.open(textReceiver.getLogFields(mode))}
    />
  );
}
