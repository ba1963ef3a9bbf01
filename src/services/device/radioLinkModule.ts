import { requireOptionalNativeModule } from 'expo';
import type { WifiRouting } from './WifiBinder';

interface RadioLinkModule extends WifiRouting {
  /** While active, the module holds the wake and Wi-Fi locks and emits a tick every 50 ms. */
  setSessionActive(isActive: boolean): void;
  addListener(eventName: 'onRadioLinkTick', listener: () => void): void;
}

/** The module in modules/radio-link. It is null on iOS, which needs none of it. */
export const radioLinkModule = requireOptionalNativeModule<RadioLinkModule>('RadioLink');
