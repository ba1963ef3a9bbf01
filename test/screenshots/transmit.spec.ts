import { test } from './screenshotTest';

const WATERFALL_FILL_MS = 4_000;

test('transmit and link loss', async ({ app, page, capture }) => {
  await app.openConnected();
  await page.waitForTimeout(WATERFALL_FILL_MS);
  await app.holdPtt();
  await capture('transmit-held');
  await page.evaluate(() => (window.preview.fakeRadios['IC-7610'].network.isLinkDown = true));
  await app.getButton('Try now').waitFor();
  await capture('transmit-link-lost');
  await page.mouse.up();
  await app.pressButton('Disconnect');
  await capture('transmit-disconnect-warning');
});

test('latched transmit and high SWR', async ({ app, page, capture }) => {
  await app.openConnected();
  await app.latchPtt();
  await capture('transmit-latched');
  await app.openTab('Settings');
  await capture('transmit-other-tab');
  await page.evaluate(() => (window.preview.fakeRadios['IC-7610'].rig.swrLevel = 180));
  await app.getButton('Allow transmit again').waitFor();
  await capture('transmit-high-swr');
});

test('refused microphone', async ({ app, page, capture }) => {
  await app.open();
  await page.evaluate(() => (window.preview.platform.permissions.isMicrophoneGranted = false));
  await app.connect();
  await capture('transmit-receive-only');
  await app.pressButton('Receive only');
  await capture('transmit-microphone-guidance');
});
