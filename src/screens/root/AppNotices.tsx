import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button, Sheet, Text, useToast } from '../../../components';
import { SpeakerNotice } from '../../components/link/SpeakerNotice';
import { SpotNotices } from '../../components/spots/SpotNotices';
import { TransmitNotices } from '../../components/transmit/TransmitNotices';
import { useDisplayedLink } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import { useStorageProblem } from '../../hooks/useStorageProblem';
import { useSubscription } from '../../hooks/useSubscription';

const STORAGE_PROBLEMS = {
  corrupt: {
    title: 'Some saved data was damaged',
    message:
      'Fardial kept everything that it could read. Check your radios, memories and settings.',
  },
  writeFailed: {
    title: 'Couldn’t save a change',
    message:
      'The phone’s storage may be full. What was saved before is safe. Free some space, then make the change again.',
  },
};

/** Tells the operator about events that can happen on any screen. */
export function AppNotices(): ReactNode {
  const { parameters, storage } = useServices();
  const showToast = useToast();
  const link = useDisplayedLink();
  const problem = useStorageProblem();

  useSubscription(parameters.onRefusal, () =>
    showToast('The radio didn’t accept that setting.', 'warning'),
  );
  useEffect(() => {
    if (link === 'connected') AccessibilityInfo.announceForAccessibility('Connected');
    if (link === 'lost') AccessibilityInfo.announceForAccessibility('Connection lost');
  }, [link]);

  return (
    <>
      <SpotNotices />
      <TransmitNotices />
      <SpeakerNotice />
      {problem && (
        <Sheet
          title={STORAGE_PROBLEMS[problem.type].title}
          onClose={() => storage.dismissProblem()}
        >
          <Text color="textSecondary">{STORAGE_PROBLEMS[problem.type].message}</Text>
          <Button label="OK" onPress={() => storage.dismissProblem()} />
        </Sheet>
      )}
    </>
  );
}
