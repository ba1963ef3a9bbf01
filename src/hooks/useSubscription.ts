import { useEffect, useEffectEvent } from 'react';
import type { Subscribe } from '../services/common/Emitter';

/** Listens to a service's events while the component is mounted, without causing a render. */
export function useSubscription<TEvent>(
  subscribe: Subscribe<TEvent>,
  listener: (event: TEvent) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribe((event) => handleEvent(event)), [subscribe]);
}
