import { type ReactNode, useState } from 'react';
import { Notice, useToast } from '../../../components';
import { WRITE_FAILURE_TEXT } from './qsoText';

interface Write {
  isWriting: boolean;
  /** Set after a failed write, to show beside the button that retries it. */
  failureNotice: ReactNode;
  runWrite: (write: () => unknown, successMessage?: string) => Promise<void>;
}

/** Runs a form's write. Only success calls onSuccess, so a failure leaves the form as it is. */
export function useWrite(onSuccess?: () => void): Write {
  const showToast = useToast();
  const [phase, setPhase] = useState<'idle' | 'writing' | 'failed'>('idle');
  return {
    isWriting: phase === 'writing',
    failureNotice: phase === 'failed' && <Notice severity="error" text={WRITE_FAILURE_TEXT} />,
    async runWrite(write, successMessage) {
      if (phase === 'writing') return;
      setPhase('writing');
      try {
        await write();
      } catch {
        return setPhase('failed');
      }
      setPhase('idle');
      if (successMessage) showToast(successMessage);
      onSuccess?.();
    },
  };
}
