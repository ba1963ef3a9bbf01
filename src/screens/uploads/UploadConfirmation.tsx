import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  Button,
  Column,
  Grid,
  Notice,
  Spinner,
  Text,
  Tile,
  useDisclosure,
} from '../../../components';
import { formatInteger } from '../../components/format';
import { useServices } from '../../hooks/useServices';
import { useUploadPlan } from '../../hooks/useUploads';
import type { QsoFilter } from '../../services/logbook/qsoQuery';
import type { UploadService } from '../../services/uploads/UploadProvider';
import { getUploadFailure } from '../../services/uploads/UploadQueue';
import type { Exclusion } from '../../services/uploads/UploadTable';
import { formatQsoCount, READ_FAILURE_TEXT } from '../logbook/qsoText';
import { useWrite } from '../logbook/useWrite';
import { QrzSheet } from './QrzSheet';
import { SERVICE_NAMES } from './uploadText';

const SETUP_TEXTS: Record<UploadService, string> = {
  lotw: 'Logbook of The World needs your callsign certificate from TQSL and your station location.',
  qrz: 'QRZ Logbook needs the API key of your logbook.',
};

function describeExclusion({ reason, qsoCount, callsigns, locators }: Exclusion): string {
  const listFirstValues = (values: string | null): string => {
    const items = values?.split(',') ?? [];
    return items.slice(0, 3).join(', ') + (items.length > 3 ? ' and others' : '');
  };
  const cause = {
    alreadySent: 'already sent',
    rejectedBefore: 'rejected before. Set the status to Not sent to try again',
    otherCallsign: `logged as ${listFirstValues(callsigns)}`,
    otherLocator: `logged from ${listFirstValues(locators)}`,
    outsideDates: 'outside the dates of your certificate',
  }[reason];
  return `${formatQsoCount(qsoCount)} left out: ${cause}.`;
}

interface UploadConfirmationProps {
  service: UploadService;
  filter: QsoFilter;
  onStart: () => void;
  onClose: () => void;
}

export function UploadConfirmation({
  service,
  filter,
  onStart,
  onClose,
}: UploadConfirmationProps): ReactNode {
  const queue = useServices().uploadQueues[service];
  const navigation = useNavigation();
  const qrzSheet = useDisclosure();
  const { isWriting, failureNotice, runWrite } = useWrite();
  const { data: plan, error } = useUploadPlan(service, filter);

  if (getUploadFailure(error) === 'credentialsMissing') {
    const openLotwSetup = (): void => {
      onClose();
      navigation.navigate('LotwSetup');
    };
    return (
      <>
        <Text color="textSecondary">{SETUP_TEXTS[service]}</Text>
        <Button
          label={`Set up ${SERVICE_NAMES[service]}`}
          onPress={service === 'lotw' ? openLotwSetup : qrzSheet.open}
        />
        {qrzSheet.isOpen && <QrzSheet onClose={qrzSheet.close} />}
      </>
    );
  }
  if (error) return <Notice severity="error" text={READ_FAILURE_TEXT} />;
  if (!plan) return <Spinner />;

  const startUpload = async (): Promise<void> => {
    await queue.startUpload(plan);
    onStart();
  };
  return (
    <>
      <Grid columnCount={3}>
        <Tile label="QSOs" value={formatInteger(plan.qsoCount)} />
        <Tile label="Callsign" value={plan.target.callsign} />
        <Tile label="Location" value={plan.target.locator} />
      </Grid>
      {plan.exclusions.length > 0 && (
        <Column>
          {plan.exclusions.map((exclusion) => (
            <Notice
              key={exclusion.reason}
              severity={exclusion.reason === 'alreadySent' ? 'info' : 'warning'}
              text={describeExclusion(exclusion)}
            />
          ))}
        </Column>
      )}
      {plan.unknownStationCount > 0 && (
        <Notice
          severity="warning"
          text={`The log doesn’t say which station made ${formatQsoCount(plan.unknownStationCount)}. Upload only if it was the one above.`}
        />
      )}
      {failureNotice}
      <Button
        label={
          plan.qsoCount === 0
            ? 'Nothing to upload'
            : `Upload ${formatQsoCount(plan.qsoCount)} to ${SERVICE_NAMES[service]}`
        }
        isDisabled={plan.qsoCount === 0}
        isBusy={isWriting}
        onPress={() => void runWrite(startUpload)}
      />
    </>
  );
}
