import { PlaybackNotificationManager, RecordingNotificationManager } from 'react-native-audio-api';
import type { BackgroundSession } from '../platform/system';
import type { SystemClock } from '../scheduling/SystemClock';
import { radioLinkModule } from './radioLinkModule';

/** Only Android needs one. iOS keeps an app and its timers running for as long as it plays audio. */
export function createDeviceBackgroundSession(clock: SystemClock): BackgroundSession {
  // JS timers stop in the background, and packets stop exactly when a timeout is needed.
  radioLinkModule?.addListener('onRadioLinkTick', () => clock.runDueTimers());
  return {
    start(title, status) {
      if (!radioLinkModule) return;
      radioLinkModule.setSessionActive(true);
      // Showing this notification starts the foreground service.
      void PlaybackNotificationManager.show({ title, artist: status, state: 'playing' });
    },
    allowCapture() {
      if (!radioLinkModule) return;
      // This notification adds the microphone type to the service. It always has a pause action,
      // which only hides it while the library's own recorder is idle.
      void RecordingNotificationManager.show({
        title: 'Listening over USB',
        contentText: 'Android counts the radio’s audio as a microphone.',
        pauseActionTitle: 'Hide',
      });
    },
    stop() {
      if (!radioLinkModule) return;
      radioLinkModule.setSessionActive(false);
      void RecordingNotificationManager.hide();
      void PlaybackNotificationManager.hide();
    },
  };
}
