import FileKey from 'lucide-react-native/icons/file-key';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import {
  Button,
  ConfirmSheet,
  DetailScreen,
  ListCard,
  ListRow,
  Notice,
  ScrollContent,
  Section,
  useDisclosure,
  useToast,
} from '../../../components';
import { useEpochMs } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useLotwAccount } from '../../hooks/useUploads';
import type { PickedFile } from '../../services/platform/Files';
import { formatDay } from '../logbook/qsoText';
import { useWrite } from '../logbook/useWrite';
import type { RootScreenProps } from '../root/routes';
import { CertificateSheet, LocationSheet, LoginSheet } from './lotwSheets';

function NextStepNotice(): ReactNode {
  const { certificate, location } = useLotwAccount();
  const nowMs = useEpochMs(60_000);
  if (!certificate) {
    return (
      <Notice text="In TQSL on your computer, save your callsign certificate as a .p12 file. Copy it to this phone, then import it here." />
    );
  }
  if (certificate.expiresAt < nowMs) {
    return (
      <Notice
        severity="error"
        text="This certificate has expired. Renew it in TQSL, then import the new one."
      />
    );
  }
  if (!location) return <Notice severity="warning" text="Enter your station location to finish." />;
  return (
    <Notice
      severity="success"
      text="Ready to upload. QSOs are signed on this phone, and your key never leaves it."
    />
  );
}

export function LotwSetupScreen({ navigation }: RootScreenProps<'LotwSetup'>): ReactNode {
  const { lotwAccount, platform } = useServices();
  const { certificate, location, username } = useLotwAccount();
  const showToast = useToast();
  const { failureNotice, runWrite } = useWrite();
  const [file, setFile] = useState<PickedFile>();
  const locationSheet = useDisclosure();
  const loginSheet = useDisclosure();
  const removal = useDisclosure();
  const pickCertificate = (): void => {
    platform.files
      .pickFile()
      .then(setFile, () => showToast('The file couldn’t be opened.', 'error'));
  };

  return (
    <DetailScreen title="Logbook of The World" onBack={navigation.goBack}>
      <ScrollContent>
        <Section title="For uploads">
          <ListCard>
            <ListRow
              icon={FileKey}
              label="Certificate"
              description={certificate && `Valid until ${formatDay(certificate.expiresAt)}`}
              value={certificate?.callsign ?? 'Import'}
              onPress={pickCertificate}
            />
            <ListRow
              icon={MapPin}
              label="Station location"
              value={location?.GRIDSQUARE ?? 'Not set'}
              isDisabled={!certificate}
              onPress={locationSheet.open}
            />
          </ListCard>
          <NextStepNotice />
        </Section>
        <Section title="For results">
          <ListCard>
            <ListRow
              icon={User}
              label="Website login"
              value={username ?? 'Not set'}
              onPress={loginSheet.open}
            />
          </ListCard>
          <Notice text="Optional. With it, Fardial can check which of your QSOs LoTW has accepted." />
        </Section>
        {failureNotice}
        {(certificate ?? username) && (
          <Button label="Remove from this phone" variant="destructive" onPress={removal.open} />
        )}
      </ScrollContent>
      {file && <CertificateSheet file={file} onClose={() => setFile(undefined)} />}
      {locationSheet.isOpen && certificate && (
        <LocationSheet dxccId={certificate.dxccId} onClose={locationSheet.close} />
      )}
      {loginSheet.isOpen && <LoginSheet onClose={loginSheet.close} />}
      {removal.isOpen && (
        <ConfirmSheet
          title="Remove LoTW?"
          message="The certificate, location and login are removed from this phone. Your QSOs stay."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => void runWrite(() => lotwAccount.removeAccount(), 'LoTW removed')}
          onClose={removal.close}
        />
      )}
    </DetailScreen>
  );
}
