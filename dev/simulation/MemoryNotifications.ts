import { createStore } from 'zustand/vanilla';
import { Emitter } from '../../src/services/common/Emitter';
import type { LocalNotification, Notifications } from '../../src/services/platform/Notifications';

const MAX_TRAY_LENGTH = 50;

export class MemoryNotifications implements Notifications {
  /** The notifications on display, newest first. */
  readonly tray = createStore<readonly LocalNotification[]>(() => []);
  private readonly openEmitter = new Emitter<string>();
  readonly onOpen = this.openEmitter.subscribe;
  isGranted = true;

  async requestPermission(): Promise<boolean> {
    return this.isGranted;
  }

  async hasPermission(): Promise<boolean> {
    return this.isGranted;
  }

  showNotification(notification: LocalNotification): void {
    if (!this.isGranted) return;
    this.removeNotification(notification.id);
    this.tray.setState([notification, ...this.tray.getState()].slice(0, MAX_TRAY_LENGTH), true);
  }

  tapNotification(id: string): void {
    this.removeNotification(id);
    this.openEmitter.emit(id);
  }

  private removeNotification(id: string): void {
    const remaining = this.tray.getState().filter((notification) => notification.id !== id);
    this.tray.setState(remaining, true);
  }
}
