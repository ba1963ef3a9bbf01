import MapPin from 'lucide-react-native/icons/map-pin';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Signal from 'lucide-react-native/icons/signal';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import {
  Column,
  createStyles,
  ListRow,
  Sheet,
  type SheetProps,
  SPACING,
  TOUCH_TARGET_SIZE,
  useDisclosure,
  useToast,
} from '../../../components';
import { useOpenLookup } from '../../hooks/useOpenLookup';
import { usePendingCall } from '../../hooks/useQuickLog';
import { useServices } from '../../hooks/useServices';
import { useStation } from '../../hooks/useSettings';
import type { TextMode } from '../../services/modes/text/modem';
import { findLogValues, type LogValue, splitTokens } from '../../services/modes/text/splitTokens';
import { spellCallsign } from '../Callsign';
import { TranscriptSpan } from './TranscriptSpan';

const FIELD_LABELS = { call: 'Callsign', rstRcvd: 'Report', grid: 'Locator' };
const FIELD_ICONS = { call: RadioTower, rstRcvd: Signal, grid: MapPin };

interface ReceivedEntryProps {
  mode: TextMode;
  heading: ReactNode;
  text: string;
  isReceiving: boolean;
}

/** An inline link is smaller than a touch target, so a tap beside it lists the links in a sheet. */
export function ReceivedEntry({ mode, heading, text, isReceiving }: ReceivedEntryProps): ReactNode {
  const styles = useStyles();
  const { callsign } = useStation();
  const sheet = useDisclosure();
  const selectLogValue = useSelectLogValue(mode);
  const tokens = splitTokens(text.trimEnd(), callsign);
  const logValues = findLogValues(tokens);
  return (
    <>
      {/* A screen reader reaches the text and its links instead. */}
      <Pressable
        accessible={false}
        focusable={false}
        onPress={logValues.length > 0 ? sheet.open : undefined}
        style={({ pressed }) => [styles.entry, pressed && logValues.length > 0 && styles.pressed]}
      >
        {heading}
        <TranscriptSpan>
          {tokens.map(({ text: tokenText, logValue }, index) =>
            logValue ? (
              <TranscriptSpan
                key={index}
                role="link"
                aria-label={`${FIELD_LABELS[logValue.field]} ${spellCallsign(logValue.value)}`}
                weight="bold"
                color="info"
                onPress={() => selectLogValue(logValue)}
              >
                {tokenText}
              </TranscriptSpan>
            ) : (
              tokenText
            ),
          )}
          {isReceiving && (
            <TranscriptSpan aria-hidden style={styles.cursor}>
              {'\u00a0'}
            </TranscriptSpan>
          )}
        </TranscriptSpan>
      </Pressable>
      {sheet.isOpen && (
        <LogValueSheet logValues={logValues} onSelect={selectLogValue} onClose={sheet.close} />
      )}
    </>
  );
}

interface LogValueSheetProps extends SheetProps {
  logValues: readonly LogValue[];
  onSelect: (logValue: LogValue) => void;
}

function LogValueSheet({ logValues, onSelect, onClose }: LogValueSheetProps): ReactNode {
  const pendingCall = usePendingCall();
  return (
    <Sheet title="Add to the log form" onClose={onClose}>
      <Column gap="none">
        {logValues.map(({ field, value }) => (
          <ListRow
            key={value}
            label={value}
            icon={FIELD_ICONS[field]}
            description={
              value === pendingCall ? 'In the log form. Tap to look it up.' : FIELD_LABELS[field]
            }
            onPress={() => {
              onClose();
              onSelect({ field, value });
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

/** The result copies a value to the log form, or looks up the callsign that is already there. */
function useSelectLogValue(mode: TextMode): (logValue: LogValue) => void {
  const { quickLog, textReceiver } = useServices();
  const openLookup = useOpenLookup();
  const showToast = useToast();
  return ({ field, value }) => {
    if (value === quickLog.store.getState().pendingEntry.call) return openLookup(value);
    quickLog.prefill({ ...textReceiver.getLogFields(mode), [field]: value });
    const hint = field === 'call' ? ' Tap it again to look it up.' : '';
    showToast(`${FIELD_LABELS[field]} ${value} is in the log form.${hint}`);
  };
}

const useStyles = createStyles((colors) => ({
  entry: { minHeight: TOUCH_TARGET_SIZE, gap: SPACING.xs },
  pressed: { backgroundColor: colors.surface },
  cursor: { backgroundColor: colors.primaryFill },
}));
