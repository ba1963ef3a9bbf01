import { expect, test } from './previewTest';

/** React reports each commit to this hook, also in a production build. */
function installCommitCounter() {
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => window.commitCount++,
  };
}

/** Stops the meters and every other timer, so that only what a test sends arrives. */
function freezeClock() {
  const { clock, network } = window.preview.platform;
  const [monotonicMs, epochMs] = [clock.getMonotonicMs() + 100, clock.getEpochMs()];
  network.profile = { delayMs: 0, jitterMs: 0, lossRatio: 0 };
  clock.getMonotonicMs = () => monotonicMs;
  clock.getEpochMs = () => epochMs;
}

async function sendFramesAndSweeps(count) {
  const { fakeRadios, services } = window.preview;
  const { network, output } = fakeRadios['IC-7610'];
  const sleep = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));
  const counts = { frameCount: 0, sweepCount: 0 };
  const initialCommitCount = window.commitCount;
  services.connection.onAudio(() => counts.frameCount++);
  services.scope.onSweep(() => counts.sweepCount++);
  for (let index = 0; index < count; index++) {
    network.sessions.dataSession.sendAudio(output.renderAudio(Date.now()));
    network.sessions.dataSession.sendSweep(output.renderSweep(Date.now()));
    await sleep(20);
  }
  await sleep(200);
  return { ...counts, commitCount: window.commitCount - initialCommitCount };
}

test('audio frames and sweeps cause no React render', async ({ app, page }) => {
  await page.addInitScript(installCommitCounter);
  await app.openConnected();
  await page.waitForFunction(
    () => window.commitCount > 0 && window.preview.services.scope.store.getState().range,
  );
  await page.evaluate(freezeClock);
  await page.waitForTimeout(2_000);

  const counts = await page.evaluate(sendFramesAndSweeps, 50);

  expect(counts).toEqual({ frameCount: 50, sweepCount: 50, commitCount: 0 });
});

test('a radio that was powered off is woken from its card', async ({ app, page }) => {
  await app.openConnected();
  await app.pressButton(/^Connection:/);
  await app.pressButton('Power off');
  await expect(page.getByText('Power off Home shack?')).toBeVisible();
  await app.pressButton('Power off');

  await app.pressButton('Wake');

  await expect(app.getFrequency()).toBeVisible({ timeout: 15_000 });
});

test('a radio in use names its holder', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => {
    const { sessions } = window.preview.fakeRadios['IC-7610'].network;
    sessions.setOtherClient({ name: 'shack-pc', address: '192.0.2.7' });
  });

  await app.pressButton(/^Home shack,/);

  await expect(page.getByText('In use by shack-pc at 192.0.2.7.')).toBeVisible();
});

test('a speaker that fails to open is explained', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => (window.preview.platform.audioDevice.isOutputBroken = true));
  await app.connect();

  await app.pressButton('Connection: No sound');

  await expect(page.getByRole('dialog').getByText('is using the speaker')).toBeVisible();
});

test('the editor opens the set-up guide at the chosen model', async ({ app, page }) => {
  await app.open('empty');
  await app.pressButton('Add radio');
  await app.selectOption('IC-9700');

  await app.pressButton('How to set up your radio');

  await expect(page.getByRole('heading', { name: 'On the IC-9700' })).toBeVisible();
});
