import { expect, test } from './previewTest';

const isRadioKeyed = (page) =>
  page.evaluate(() => window.preview.fakeRadios['IC-7610'].isTransmitting);

test('the radio transmits only while PTT is held', async ({ app, page }) => {
  await app.openConnected();
  await app.holdPtt();
  expect(await isRadioKeyed(page)).toBe(true);

  await page.mouse.up();

  await expect.poll(() => isRadioKeyed(page)).toBe(false);
});

test('a latched transmission can be stopped from another tab', async ({ app, page }) => {
  await app.openConnected();
  await app.latchPtt();
  await app.openTab('Settings');

  await app.pressButton(/^Stop transmitting/);

  await expect.poll(() => isRadioKeyed(page)).toBe(false);
});

test('cutting the network while transmitting shows "lost" within 5 s and releases PTT', async ({
  app,
  page,
}) => {
  await app.openConnected();
  await app.holdPtt();

  // The app's clock runs timers in deadline order, so a busy browser cannot change the result.
  const link = await page.evaluate(async () => {
    const { fakeRadios, platform, services } = window.preview;
    const waitForDelay = (delayMs) =>
      new Promise((resolve) => platform.clock.setTimeout(resolve, delayMs));
    const maxTransitMs = 20;
    fakeRadios['IC-7610'].network.isLinkDown = true;
    await waitForDelay(maxTransitMs);
    await waitForDelay(5_000);
    return services.connection.store.getState().link;
  });

  expect(link).toBe('lost');
  await expect(app.getButton('Connection: Lost')).toBeVisible();
  await expect(
    page.getByText('PTT released, but the radio hasn’t confirmed it yet.'),
  ).toBeVisible();
  await page.evaluate(() => (window.preview.fakeRadios['IC-7610'].network.isLinkDown = false));
  await expect.poll(() => isRadioKeyed(page)).toBe(false);
});

test('a screen that crashes releases a latched PTT', async ({ app, page }) => {
  await app.openConnected();
  await app.latchPtt();
  // React logs the error that this test provokes.
  page.removeAllListeners('console');

  await page.evaluate(() => window.preview.services.tuning.preferences.setState(null, true));

  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await expect.poll(() => isRadioKeyed(page)).toBe(false);
});
