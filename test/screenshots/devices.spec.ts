import {
  connectCatClient,
  learnControl,
  openMidiScreen,
  sendMidiBytes,
} from '../e2e/externalControl';
import { test } from './screenshotTest';

const KNOB_TURN = [0xb0, 16, 1, 16, 1, 16, 1, 16, 127, 16, 127];
const FADER_MOVE = [0xb0, 7, 80, 7, 81, 7, 82];

test('CAT server', async ({ app, capture, page }) => {
  await app.open();
  await app.openTab('Settings');
  await app.pressButton(/^CAT server/);
  await capture('cat-off');
  await page.evaluate(async () => {
    window.otherServer = await window.preview.platform.tcp.listen(4532, () => undefined);
  });
  await page.getByRole('switch', { name: 'CAT server' }).click();
  await capture('cat-port-in-use');
  await app.pressButton('Change port');
  await app.fillFields({ Port: '80' });
  await app.pressButton('Save');
  await capture('cat-port-invalid');
  await app.closeSheet();
  await page.evaluate(() => window.otherServer.close());
  await page.getByText('Address to type').waitFor();
  await connectCatClient(page);
  await capture('cat-approval');
  await app.pressButton('Allow');
  await connectCatClient(page, '192.0.2.51');
  await capture('cat-connected');
  await page.evaluate(() =>
    window.preview.platform.internet.status.setState({ localAddress: undefined }),
  );
  await capture('cat-no-wifi');
});

test('MIDI devices', async ({ app, capture, page }) => {
  await app.open();
  await openMidiScreen(app);
  await capture('midi-empty');
  await page.evaluate(
    () => void (window.preview.platform.midi.bluetoothFault = 'permissionDenied'),
  );
  await app.pressButton('Connect by Bluetooth');
  await capture('midi-bluetooth-refused');
  await page.evaluate(() => void (window.preview.platform.midi.bluetoothFault = undefined));
  await app.pressButton('Search again');
  await app.getButton('Pocket dial: Connect').waitFor();
  await capture('midi-bluetooth');
  await app.closeSheet();
  await app.pressButton('Back');
  await page.evaluate(() => void (window.preview.platform.midi.isSupported = false));
  await app.pressButton(/^MIDI controller/);
  await capture('midi-unsupported');
});

test('MIDI learn', async ({ app, capture, page }) => {
  await app.open();
  await page.evaluate(() => window.preview.platform.midi.attachDevice());
  await openMidiScreen(app);
  await learnControl(app, 'Tuning dial', KNOB_TURN);
  await capture('midi-learn-encoder');
  await app.pressButton('Assign');
  await learnControl(app, 'Band', [0x90, 36, 127, 36, 0]);
  await app.pressButton('Assign');
  await learnControl(app, 'Band', []);
  await capture('midi-learn-waiting');
  await sendMidiBytes(page, [0x90, 37, 127, 37, 0]);
  await app.selectOption('Down');
  await app.pressButton('Assign');
  await capture('midi-mapped');
  await learnControl(app, 'Swap VFOs', [0x90, 36, 127, 36, 0]);
  await capture('midi-learn-conflict');
  await app.closeSheet();
  await learnControl(app, 'PTT', FADER_MOVE);
  await capture('midi-learn-not-button');
  await app.closeSheet();
  await app.getButton(/^CW macro 6/).scrollIntoViewIfNeeded();
  await capture('midi-macros');
});

test('USB guidance', async ({ app, capture, page }) => {
  // Each fault is found before those above it, so none has to be undone.
  const faults = {
    'usb-baud-rate': () => void (window.preview.platform.usb.radio.baudRate = 19_200),
    'usb-microphone': () => void (window.preview.platform.permissions.isMicrophoneGranted = false),
    'usb-permission': () => void (window.preview.platform.usb.isPermissionGranted = false),
    'usb-no-cable': () => window.preview.platform.usb.setCablePluggedIn(false),
    'usb-no-host': () => void (window.preview.platform.usb.availability = 'noUsbHost'),
    'usb-iphone': () => void (window.preview.platform.usb.availability = 'unsupportedSystem'),
  };
  await app.open();
  for (const [name, injectFault] of Object.entries(faults)) {
    await page.evaluate(injectFault);
    await app.pressButton(/^Club station,/);
    await app.getButton('Try again').waitFor();
    await capture(name);
  }
});

test('USB without the scope', async ({ app, capture, page }) => {
  await app.open();
  await page.evaluate(() => void (window.preview.platform.usb.radio.baudRate = 'auto'));
  await app.pressButton(/^Club station,/);
  await page.getByText(/won’t send its scope/).waitFor();
  await capture('usb-no-scope');
});
