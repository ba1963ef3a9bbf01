import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { Button, type ColorName, Column, Row, Text } from '../../../components';
import { formatCount } from '../../components/format';
import { useCompletedQsos, useSlotClock } from '../../hooks/useDigital';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { useTransmit } from '../../hooks/useTransmit';
import type { CompletedQso } from '../../services/modes/digital/FtxLogger';
import { composeMessage } from '../../services/modes/digital/qsoMessages';
import {
  type Partner,
  type Sequence,
  shouldTransmit,
} from '../../services/modes/digital/sequencer';
import { getDelayUntilSlotMs } from '../../services/modes/digital/slots';
import type { FtxMode } from '../../services/modes/ftx/ftxModes';
import { formatReport } from '../../services/modes/ftx/message/exchangeField';
import { useStartProblemToast } from './useStartProblemToast';

const LOG_STATUS_TEXTS: Partial<Record<CompletedQso['status'], string>> = {
  logged: 'QSO logged',
  duplicate: 'Already in the log',
};

interface QsoStatusProps {
  sequence: Sequence;
  mode: FtxMode;
}

/** The last line of the QSO card: what happens next, and the action that goes with it. */
export function QsoStatus({ sequence, mode }: QsoStatusProps): ReactNode {
  if (sequence.status === 'sending') return <SendingStatus sequence={sequence} mode={mode} />;
  if (sequence.isConfirmed && sequence.partner)
    return <CompletedStatus partner={sequence.partner} />;
  return <EndedStatus sequence={sequence} />;
}

function SendingStatus({ sequence, mode }: QsoStatusProps): ReactNode {
  const { transmit } = useServices();
  const isSending = useTransmit().owner === 'ftx';
  const alcPercent = useRadioState((state) => Math.round(state.alcPercent));
  const seconds = useSlotClock((epochMs) =>
    Math.ceil(getDelayUntilSlotMs(mode, sequence.parity, epochMs) / 1000),
  );
  const { attemptCount, maxAttemptCount } = sequence;
  const action = isSending ? `Sending · ALC ${alcPercent}%` : `Sending in ${seconds} s`;
  const attempt = attemptCount > 0 ? ` · try ${attemptCount + 1} of ${maxAttemptCount}` : '';
  const isWaiting = attemptCount > 0 && !isSending;
  const waitingText = shouldTransmit(sequence)
    ? `Listening · repeats in ${seconds} s`
    : 'Listening · last try';
  return (
    <StatusRow
      status={isWaiting ? waitingText : action + attempt}
      color={isSending ? 'danger' : 'textSecondary'}
      detail={composeMessage(sequence)}
    >
      <Button
        isCompact
        variant="destructive"
        icon={Square}
        label="Stop"
        onPress={() => transmit.stop('stopped')}
      />
    </StatusRow>
  );
}

function CompletedStatus({
  partner: { reportSentDb, reportReceivedDb },
}: {
  partner: Partner;
}): ReactNode {
  const { ftxOperator } = useServices();
  const showProblem = useStartProblemToast();
  const logStatus = useCompletedQsos().at(-1)?.status ?? 'waiting';
  const received =
    reportReceivedDb === undefined ? '' : ` Rcvd\u00a0${formatReport(reportReceivedDb)}`;
  return (
    <StatusRow
      status={LOG_STATUS_TEXTS[logStatus] ?? 'QSO complete'}
      color="success"
      detail={`Sent ${formatReport(reportSentDb)}${received}`}
    >
      <Button isCompact label="Call CQ" onPress={() => showProblem(ftxOperator.callCq())} />
      <DismissButton />
    </StatusRow>
  );
}

function EndedStatus({ sequence }: { sequence: Sequence }): ReactNode {
  const { ftxOperator } = useServices();
  const showProblem = useStartProblemToast();
  const reasons: Partial<Record<Sequence['status'], string>> = {
    unanswered: `No answer after ${formatCount(sequence.attemptCount, 'try', 'tries')}`,
    frequencyInUse: 'Working someone on your TX offset',
  };
  return (
    <StatusRow
      status={reasons[sequence.status] ?? 'Stopped'}
      color="accent"
      detail={composeMessage(sequence)}
    >
      <Button isCompact label="Resume" onPress={() => showProblem(ftxOperator.retrySequence())} />
      <DismissButton />
    </StatusRow>
  );
}

/** It takes the position of Stop, so that a second tap on Stop cannot start a transmission. */
function DismissButton(): ReactNode {
  const { ftxOperator } = useServices();
  return (
    <Button
      isCompact
      variant="secondary"
      label="Dismiss"
      onPress={() => ftxOperator.dismissSequence()}
    />
  );
}

function StatusRow({
  status,
  color,
  detail,
  children,
}: {
  status: string;
  color: ColorName;
  detail: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Row>
      <Column gap="none" isFlexible>
        <Text variant="label" color={color} isTabular>
          {status}
        </Text>
        <Text variant="caption" isMono>
          {detail}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
