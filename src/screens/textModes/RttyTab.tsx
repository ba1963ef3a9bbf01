import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import {
  Chip,
  OptionGrid,
  Section,
  Sheet,
  type SheetProps,
  SwitchRow,
  useDisclosure,
} from '../../../components';
import { ConversationView } from '../../components/conversation/ConversationView';
import { useServices } from '../../hooks/useServices';
import { useTextPreferences } from '../../hooks/useTextModes';
import {
  RTTY_BAUD_RATES,
  RTTY_SHIFTS_HZ,
  type RttyFormat,
} from '../../services/modes/rtty/rttyFormat';
import { ToggleChip } from './ToggleChip';

const BAUD_OPTIONS = RTTY_BAUD_RATES.map((value) => ({ value, label: String(value) }));
const SHIFT_OPTIONS = RTTY_SHIFTS_HZ.map((value) => ({ value, label: `${value} Hz` }));

export function RttyTab(): ReactNode {
  const { textPreferences } = useServices();
  const { rttyFormat, hasRttyAfc } = useTextPreferences();
  const sheet = useDisclosure();
  const summary = `${rttyFormat.baud} Bd · ${rttyFormat.shiftHz}${rttyFormat.isReversed ? ' Rev' : ' Hz'}`;
  return (
    <ConversationView mode="RTTY">
      <Chip
        label={`Format: ${summary}`}
        text={summary}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <ToggleChip
        label="AFC"
        isOn={hasRttyAfc}
        onChange={(isOn) => textPreferences.update({ hasRttyAfc: isOn })}
      />
      {sheet.isOpen && <FormatSheet onClose={sheet.close} />}
    </ConversationView>
  );
}

function FormatSheet({ onClose }: SheetProps): ReactNode {
  const { textPreferences } = useServices();
  const { rttyFormat } = useTextPreferences();
  const updateFormat = (changes: Partial<RttyFormat>): void =>
    textPreferences.update({ rttyFormat: { ...rttyFormat, ...changes } });
  return (
    <Sheet title="RTTY format" subtitle="Amateurs use 45.45 baud and 170 Hz." onClose={onClose}>
      <Section title="Baud rate">
        <OptionGrid
          label="Baud rate"
          columnCount={4}
          options={BAUD_OPTIONS}
          value={rttyFormat.baud}
          onChange={(baud) => updateFormat({ baud })}
        />
      </Section>
      <Section title="Shift">
        <OptionGrid
          label="Shift"
          columnCount={3}
          options={SHIFT_OPTIONS}
          value={rttyFormat.shiftHz}
          onChange={(shiftHz) => updateFormat({ shiftHz })}
        />
      </Section>
      <SwitchRow
        label="Reverse"
        description="Swaps mark and space. Try it when a clear signal prints nonsense."
        isOn={rttyFormat.isReversed}
        onChange={(isReversed) => updateFormat({ isReversed })}
      />
    </Sheet>
  );
}
