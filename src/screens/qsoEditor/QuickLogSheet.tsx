import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Column, Grid, Row, Sheet, TRANSITION_MS, useToast } from '../../../components';
import { useOpenQuickLogEntry } from '../../hooks/useQuickLog';
import { useServices } from '../../hooks/useServices';
import { useSubscription } from '../../hooks/useSubscription';
import {
  createQsoDraft,
  createQsoForm,
  type QsoForm,
  qsoFormSchema,
} from '../../services/logbook/qsoForm';
import type { QuickLogEntry } from '../../services/logbook/QuickLog';
import { useHasLargeText } from '../controls/useHasLargeText';
import { useWrite } from '../logbook/useWrite';
import { CallSummary } from './CallSummary';
import { QsoField, QsoModeField } from './qsoFields';

function QuickLogForm({ entry }: { entry: QuickLogEntry }): ReactNode {
  const { platform, quickLog } = useServices();
  const { isWriting, failureNotice, runWrite } = useWrite();
  const hasLargeText = useHasLargeText();
  const [defaultValues] = useState(() =>
    createQsoForm({ ...entry, startAt: platform.clock.getEpochMs() }),
  );
  const form = useForm<QsoForm>({ resolver: zodResolver(qsoFormSchema), defaultValues });

  // autoFocus would raise the keyboard while the sheet is still sliding in.
  useEffect(
    () =>
      entry.call
        ? undefined
        : platform.clock.setTimeout(() => form.setFocus('call'), 2 * TRANSITION_MS),
    [entry.call, form, platform.clock],
  );

  const logQso = form.handleSubmit((values) =>
    runWrite(() => quickLog.saveQso(createQsoDraft(values)), `${values.call} logged`),
  );
  const submitProps = { form, enterKeyHint: 'done', onSubmitEditing: () => void logQso() } as const;

  return (
    <Sheet title="Log QSO" onClose={() => quickLog.close(form.getValues())}>
      <Column>
        <Row align="flex-start">
          <Column style={styles.call}>
            <QsoField {...submitProps} name="call" />
          </Column>
          <Column isFlexible>
            <QsoField {...submitProps} name="rstSent" label="Sent" aria-label="RST sent" />
          </Column>
          <Column isFlexible>
            <QsoField {...submitProps} name="rstRcvd" label="Rcvd" aria-label="RST received" />
          </Column>
        </Row>
        <CallSummary form={form} />
        <Grid columnCount={hasLargeText ? 2 : 3}>
          <QsoField form={form} name="frequency" />
          <QsoModeField form={form} />
          <QsoField form={form} name="time" />
          <QsoField form={form} name="name" />
          <QsoField form={form} name="grid" />
          <QsoField form={form} name="state" />
        </Grid>
        <QsoField {...submitProps} name="comment" />
      </Column>
      {failureNotice}
      <Button label="Save QSO" isBusy={isWriting} onPress={() => void logQso()} />
    </Sheet>
  );
}

/** Mounted at the root, so that quickLog.open works on every screen. */
export function QuickLogSheet(): ReactNode {
  const entry = useOpenQuickLogEntry();
  const showToast = useToast();
  useSubscription(useServices().logForwarder.onFailure, ({ call }) =>
    showToast(`${call} is logged, but couldn’t be forwarded. Check the network.`, 'warning'),
  );
  return entry && <QuickLogForm entry={entry} />;
}

const styles = StyleSheet.create({ call: { flex: 2.4 } });
