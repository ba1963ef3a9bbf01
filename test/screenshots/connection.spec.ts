import { test } from './screenshotTest';

test('connection sheet', async ({ app, capture, page }) => {
  test.slow();
  await app.open();
  await page.evaluate(() => {
    window.preview.platform.network.profile = { delayMs: 20, jitterMs: 4, lossRatio: 0.01 };
  });
  await app.connect();
  await page.evaluate(() => {
    const { connection, recovery } = window.preview.services;
    const originalValues = { voiceInput: 0, dataInput: 1, timeoutTimer: 0 };
    recovery.updateRecord(connection.store.getState().profile.id, { originalValues });
  });
  await app.pressButton(/^Connection:/);
  await page.waitForTimeout(8_000);
  await capture('connection-sheet');
  await app.pressButton('Power off');
  await capture('connection-power-off');
  await app.pressButton('Power off');
  await app.getButton('Wake').waitFor();
  await capture('radios-standby');
});

test('radio taken while connected', async ({ app, capture, page }) => {
  await app.open();
  await page.evaluate(() => (window.preview.platform.audioDevice.isOutputBroken = true));
  await app.connect();
  await capture('connection-no-sound');
  await page.evaluate(() => {
    const { sessions } = window.preview.fakeRadios['IC-7610'].network;
    sessions.setOtherClient({ name: 'shack-pc', address: '192.0.2.7' });
  });
  await page.getByText(/^In use by/).waitFor();
  await capture('connection-lost-busy');
  await app.pressButton('Disconnect');
  await app.pressButton(/^Home shack,/);
  await capture('radios-busy');
});
