import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FieldPair, Grid, ListCard, ListRow, Notice, Section } from '../../../components';
import { DateField } from '../../components/DateField';
import { useUploadProblems } from '../../hooks/useUploads';
import type { Qso } from '../../services/logbook/Qso';
import { findBandName } from '../../services/logbook/qsoBands';
import { parseQsoFrequencyHz } from '../../services/logbook/qsoForm';
import {
  STATUS_FIELDS,
  UPLOAD_SERVICES,
  type UploadService,
} from '../../services/uploads/UploadProvider';
import { StatusField } from '../uploads/StatusField';
import { SERVICE_NAMES, STATUS_OPTIONS } from '../uploads/uploadText';
import { BandField } from './BandField';
import { CallSummary } from './CallSummary';
import { QsoField, type QsoFormProps, QsoModeField } from './qsoFields';

export function ContactSections({ form, isNew }: QsoFormProps & { isNew: boolean }): ReactNode {
  const { control, setValue } = form;
  const [date, frequency, band] = useWatch({ control, name: ['date', 'frequency', 'band'] });
  const frequencyBand = findBandName(parseQsoFrequencyHz(frequency) ?? 0);
  return (
    <>
      <Section title="Contact">
        <QsoField form={form} name="call" autoFocus={isNew} />
        {isNew && <CallSummary form={form} />}
        <Grid columnCount={2}>
          <DateField
            label="Date (UTC)"
            value={date}
            onChange={(value) => setValue('date', value, { shouldDirty: true })}
          />
          <QsoField form={form} name="time" />
        </Grid>
        <Grid columnCount={3}>
          <QsoField form={form} name="frequency" />
          <BandField
            value={frequencyBand ?? band}
            isDisabled={frequencyBand !== undefined}
            onChange={(value) => setValue('band', value, { shouldDirty: true })}
          />
          <QsoModeField form={form} />
        </Grid>
        <Grid columnCount={2}>
          <QsoField form={form} name="rstSent" />
          <QsoField form={form} name="rstRcvd" />
        </Grid>
      </Section>
      <Section title="Their station">
        <FieldPair>
          <QsoField form={form} name="name" />
          <QsoField form={form} name="grid" />
        </FieldPair>
        <FieldPair>
          <QsoField
            form={form}
            name="country"
            placeholder={isNew ? 'From the callsign' : undefined}
          />
          <QsoField form={form} name="state" />
        </FieldPair>
        <QsoField form={form} name="comment" multiline />
      </Section>
      <Section title="Your station">
        <FieldPair>
          <QsoField form={form} name="stationCallsign" />
          <QsoField form={form} name="stationLocator" />
        </FieldPair>
      </Section>
    </>
  );
}

function UploadStatusField({
  form,
  qso,
  service,
}: QsoFormProps & { qso: Qso; service: UploadService }): ReactNode {
  const { field } = useController({ control: form.control, name: STATUS_FIELDS[service] });
  const [problem] = useUploadProblems(service, { ids: [qso.id] });
  return (
    <>
      <StatusField
        label={SERVICE_NAMES[service]}
        options={STATUS_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      {problem && <Notice severity="warning" text={`Last upload: ${problem.reason}`} />}
    </>
  );
}

/** What only a stored QSO has. */
export function RecordSections({ form, qso }: QsoFormProps & { qso: Qso }): ReactNode {
  const extraFields = Object.entries(qso.extraFields);
  return (
    <>
      <Section title="Uploads">
        {UPLOAD_SERVICES.map((service) => (
          <UploadStatusField key={service} form={form} qso={qso} service={service} />
        ))}
        {qso.udpForwarded && <Notice text="Forwarded to your logging program by UDP." />}
      </Section>
      {extraFields.length > 0 && (
        <Section title="Other ADIF fields">
          <ListCard>
            {extraFields.map(([name, value]) => (
              <ListRow key={name} label={name} value={value} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
