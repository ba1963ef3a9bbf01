import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from './Emitter';

export type ReadableStore<TState> = Omit<StoreApi<TState>, 'setState'>;

/** Calls listener whenever the selected value changes. */
export function watchStore<TState, TValue>(
  store: ReadableStore<TState>,
  selectValue: (state: TState) => TValue,
  listener: (value: TValue, previousValue: TValue) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) listener(currentValue, previousValue);
  });
}

/** Resolves once isExpected is true of the state. */
export function waitForState<TState>(
  store: ReadableStore<TState>,
  isExpected: (state: TState) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    if (isExpected(store.getState())) return resolve();
    const unsubscribe = store.subscribe((state) => {
      if (!isExpected(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
