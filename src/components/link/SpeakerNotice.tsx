import { type ReactNode, useEffect } from 'react';
import { useToast } from '../../../components';
import { useHasSpeakerFailed } from '../../hooks/useConnection';

export const SPEAKER_FAILURE_MESSAGE = 'No sound while a call or another app is using the speaker.';

/** Announces, on any screen, that the phone refuses to play audio. */
export function SpeakerNotice(): ReactNode {
  const showToast = useToast();
  const hasFailed = useHasSpeakerFailed();
  useEffect(() => {
    if (hasFailed) showToast(SPEAKER_FAILURE_MESSAGE, 'warning');
  }, [hasFailed, showToast]);
  return null;
}
