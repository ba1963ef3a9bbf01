import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  ConfirmSheet,
  DetailScreen,
  EmptyState,
  IconButton,
  ScrollContent,
  Spinner,
  useDisclosure,
} from '../../../components';
import { DiscardGuard } from '../../components/DiscardGuard';
import { useQso } from '../../hooks/useLogbook';
import { useOpenLookup } from '../../hooks/useOpenLookup';
import { useServices } from '../../hooks/useServices';
import { useStation } from '../../hooks/useSettings';
import type { Qso } from '../../services/logbook/Qso';
import {
  createQsoChanges,
  createQsoDraft,
  createQsoForm,
  type QsoForm,
  qsoFormSchema,
} from '../../services/logbook/qsoForm';
import { DELETION_TEXT, READ_FAILURE_TEXT } from '../logbook/qsoText';
import { useWrite } from '../logbook/useWrite';
import type { RootScreenProps } from '../root/routes';
import { ContactSections, RecordSections } from './editorSections';

function QsoEditor({ qso }: { qso?: Qso }): ReactNode {
  const { logbook, platform, quickLog } = useServices();
  const navigation = useNavigation();
  const openLookup = useOpenLookup();
  const { callsign, locator } = useStation();
  const deletion = useDisclosure();
  const [isStored, setIsStored] = useState(false);
  const { isWriting, failureNotice, runWrite } = useWrite(() => setIsStored(true));
  const [defaultValues] = useState(() =>
    createQsoForm(
      qso ?? {
        ...quickLog.getRadioEntry(),
        startAt: platform.clock.getEpochMs(),
        stationCallsign: callsign,
        stationLocator: locator,
      },
    ),
  );
  const form = useForm<QsoForm>({ resolver: zodResolver(qsoFormSchema), defaultValues });

  // In an effect, so that DiscardGuard has seen isStored before the screen closes.
  useEffect(() => {
    if (isStored) navigation.goBack();
  }, [isStored, navigation]);

  const saveQso = form.handleSubmit((values) =>
    qso
      ? runWrite(
          () => logbook.changeQsos({ ids: [qso.id] }, createQsoChanges(qso, values)),
          'QSO saved',
        )
      : runWrite(() => logbook.logQso(createQsoDraft(values)), `${values.call} logged`),
  );

  return (
    <DetailScreen
      title={qso ? `QSO with ${qso.call}` : 'Add QSO'}
      onBack={navigation.goBack}
      actions={
        qso && (
          <IconButton
            label="Look up on the map"
            icon={Globe}
            shape="plain"
            onPress={() => openLookup(qso.call)}
          />
        )
      }
      footer={
        <>
          {failureNotice}
          <Button label="Save QSO" isBusy={isWriting || isStored} onPress={() => void saveQso()} />
        </>
      }
    >
      <ScrollContent>
        <ContactSections form={form} isNew={!qso} />
        {qso && <RecordSections form={form} qso={qso} />}
        {qso && <Button label="Delete QSO" variant="destructive" onPress={deletion.open} />}
      </ScrollContent>
      {qso && deletion.isOpen && (
        <ConfirmSheet
          title={`Delete the QSO with ${qso.call}?`}
          message={DELETION_TEXT}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() =>
            void runWrite(() => logbook.deleteQsos({ ids: [qso.id] }), 'QSO deleted')
          }
          onClose={deletion.close}
        />
      )}
      <DiscardGuard hasChanges={form.formState.isDirty && !isStored} />
    </DetailScreen>
  );
}

function StoredQsoEditor({ qsoId }: { qsoId: number }): ReactNode {
  const navigation = useNavigation();
  const { data: qso, isPending } = useQso(qsoId);
  if (qso) return <QsoEditor qso={qso} />;
  return (
    <DetailScreen title="QSO" onBack={navigation.goBack}>
      {isPending ? (
        <Spinner />
      ) : (
        <EmptyState title="Couldn’t open this QSO" message={READ_FAILURE_TEXT} />
      )}
    </DetailScreen>
  );
}

export function QsoEditorScreen({ route }: RootScreenProps<'QsoEditor'>): ReactNode {
  const { qsoId } = route.params;
  return qsoId === undefined ? <QsoEditor /> : <StoredQsoEditor qsoId={qsoId} />;
}
