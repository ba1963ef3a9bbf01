export type Unsubscribe = () => void;
export type Subscribe<TEvent = void> = (listener: (event: TEvent) => void) => Unsubscribe;

export class Emitter<TEvent = void> {
  // Replaced on every change, so that a listener may subscribe or unsubscribe during emit.
  private listeners: readonly ((event: TEvent) => void)[] = [];

  readonly subscribe: Subscribe<TEvent> = (listener) => {
    this.listeners = [...this.listeners, listener];
    return () => {
      this.listeners = this.listeners.filter((candidate) => candidate !== listener);
    };
  };

  readonly emit = (event: TEvent): void => {
    for (const listener of this.listeners) listener(event);
  };

  get hasListeners(): boolean {
    return this.listeners.length > 0;
  }
}
