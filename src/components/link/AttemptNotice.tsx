import type { ReactNode } from 'react';
import { Notice } from '../../../components';
import { useConnection } from '../../hooks/useConnection';
import { describeHolder } from './describeFailure';

/** Explains why the running attempt takes longer than usual, if it does. */
export function AttemptNotice(): ReactNode {
  const holder = useConnection((state) => state.holder);
  const isWaking = useConnection((state) => state.purpose === 'wake');
  if (holder) {
    return (
      <Notice
        severity="warning"
        text={`In use by ${describeHolder(holder)}. Fardial connects as soon as it is free. A dropped connection frees it within 90 seconds.`}
      />
    );
  }
  return isWaking && <Notice text="Switching the radio on. This can take 20 seconds." />;
}
