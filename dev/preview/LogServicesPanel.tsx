import { type ReactNode, useState } from 'react';
import { ChoiceRow, ListCard, ListRow, type Option, Section } from '../../components';
import type { FakeLogServices } from '../logbook/FakeLogServices';
import {
  TEST_CERTIFICATE_FILE,
  TEST_CERTIFICATE_PASSWORD,
  TEST_LOTW_LOGIN,
  TEST_QRZ_ACCOUNT,
} from '../logbook/testAccounts';
import type { Preview } from './createPreview';

const BEHAVIOR_OPTIONS: Option<FakeLogServices['behavior']>[] = [
  { value: 'accept', label: 'Accept' },
  { value: 'reject', label: 'Reject' },
  { value: 'timeout', label: 'Time out' },
];

export function LogServicesPanel({ preview }: { preview: Preview }): ReactNode {
  const [behavior, setBehavior] = useState(preview.logServices.behavior);
  const changeBehavior = (value: FakeLogServices['behavior']): void => {
    Object.assign(preview.logServices, { behavior: value });
    setBehavior(value);
  };
  const downloadCertificate = async (): Promise<void> => {
    const file = preview.platform.files.createExport(
      TEST_CERTIFICATE_FILE.name,
      'application/x-pkcs12',
    );
    file.appendBytes(await TEST_CERTIFICATE_FILE.readBytes());
    await file.share();
  };
  return (
    <Section title="LoTW and QRZ Logbook">
      <ListCard>
        <ChoiceRow
          label="Uploads"
          options={BEHAVIOR_OPTIONS}
          value={behavior}
          onChange={changeBehavior}
        />
        <ListRow
          label="Download the test certificate"
          description={`Password: ${TEST_CERTIFICATE_PASSWORD}`}
          onPress={() => void downloadCertificate()}
        />
        <ListRow
          label="LoTW login"
          description={`${TEST_LOTW_LOGIN.username} / ${TEST_LOTW_LOGIN.password}`}
        />
        <ListRow label="QRZ API key" description={TEST_QRZ_ACCOUNT.apiKey} />
      </ListCard>
    </Section>
  );
}
