import { getRandomValues } from 'expo-crypto';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import { Emitter } from '../common/Emitter';
import type {
  HapticEffect,
  Haptics,
  KeepAwake,
  Lifecycle,
  LifecycleState,
  Permissions,
  Random,
} from '../platform/system';

const KEEP_AWAKE_TAG = 'radio-connection';

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  step: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createDeviceLifecycle(): Lifecycle {
  const emitter = new Emitter<LifecycleState>();
  let hasFocus = true;
  // iOS is "inactive" during a call or in the app switcher, where transmitting is just as unsafe.
  const getState = (): LifecycleState => {
    if (AppState.currentState !== 'active') return 'background';
    return hasFocus ? 'active' : 'unfocused';
  };
  const setFocus = (isFocused: boolean): void => {
    hasFocus = isFocused;
    emitter.emit(getState());
  };
  AppState.addEventListener('change', () => emitter.emit(getState()));
  if (Platform.OS === 'android') {
    AppState.addEventListener('blur', () => setFocus(false));
    AppState.addEventListener('focus', () => setFocus(true));
  }
  return { getState, onChange: emitter.subscribe };
}

export const devicePermissions: Permissions = {
  requestMicrophone: async () => (await AudioManager.requestRecordingPermissions()) === 'Granted',
  // iOS prompts by itself at the first datagram and has no query. Android needs none at target 36.
  requestLocalNetwork: () => Promise.resolve(true),
  openSystemSettings: () => void Linking.openSettings(),
};

export const deviceKeepAwake: KeepAwake = {
  setEnabled(isEnabled) {
    const change = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects while it has no activity, when there is no screen to keep on either.
    change(KEEP_AWAKE_TAG).catch(() => undefined);
  },
};

export const deviceHaptics: Haptics = {
  play: (effect) => void HAPTIC_EFFECTS[effect](),
};

export const deviceRandom: Random = {
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
