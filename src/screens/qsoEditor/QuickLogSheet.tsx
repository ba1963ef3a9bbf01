import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Column, Grid, Notice, Row, Sheet, useToast } from '../../../components';
import { useOpenQuickLogEntry } from '../../hooks/useQuickLog';
import { useServices } from '../../hooks/useServices';
import {
  createQsoDraft,
  createQsoForm,
  type QsoForm,
  qsoFormSchema,
} from '../../services/logbook/qsoForm';
import type { QuickLogEntry } from '../../services/logbook/QuickLog';
import { WRITE_FAILURE_TEXT } from '../logbook/qsoText';
import { CallSummary } from './CallSummary';
import { QsoField, QsoModeField } from './qsoFields';

function QuickLogForm({ entry }: { entry: QuickLogEntry }): ReactNode {
  const { platform, quickLog } = useServices();
  const showToast = useToast();
  const [hasFailed, setHasFailed] = useState(false);
  const [defaultValues] = useState(() =>
    createQsoForm({ ...entry, startAt: platform.clock.getEpochMs() }),
  );
  const form = useForm<QsoForm>({ resolver: zodResolver(qsoFormSchema), defaultValues });

  const logQso = form.handleSubmit(async (values) => {
    try {
      await quickLog.saveQso(createQsoDraft(values));
      showToast(`${values.call} logged`);
    } catch {
      setHasFailed(true);
    }
  });
  const submitProps = { form, enterKeyHint: 'done', onSubmitEditing: () => void logQso() } as const;

  return (
    <Sheet title="Log QSO" onClose={() => quickLog.close(form.getValues())}>
      <Column>
        <Row align="flex-start">
          <Column style={styles.call}>
            <QsoField {...submitProps} name="call" autoFocus={!entry.call} />
          </Column>
          <Column isFlexible>
            <QsoField {...submitProps} name="rstSent" label="Sent" aria-label="RST sent" />
          </Column>
          <Column isFlexible>
            <QsoField {...submitProps} name="rstRcvd" label="Rcvd" aria-label="RST received" />
          </Column>
        </Row>
        <CallSummary form={form} />
        <Grid columnCount={3}>
          <QsoField form={form} name="frequency" />
          <QsoModeField form={form} />
          <QsoField form={form} name="time" />
          <QsoField form={form} name="name" />
          <QsoField form={form} name="grid" />
          <QsoField form={form} name="state" />
        </Grid>
        <QsoField {...submitProps} name="comment" />
      </Column>
      {hasFailed && <Notice severity="error" text={WRITE_FAILURE_TEXT} />}
      <Button label="Save QSO" isBusy={form.formState.isSubmitting} onPress={() => void logQso()} />
    </Sheet>
  );
}

/** Mounted at the root, so that quickLog.open works on every screen. */
export function QuickLogSheet(): ReactNode {
  const entry = useOpenQuickLogEntry();
  return entry && <QuickLogForm entry={entry} />;
}

const styles = StyleSheet.create({ call: { flex: 2.4 } });
