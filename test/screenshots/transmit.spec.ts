import { test } from './screenshotTest';

test('transmit', async ({ app, page, capture }) => {
  await app.openConnected();
  await page.waitForTimeout(4_000);
  await app.holdPtt();
  await capture('transmit-held');
  await page.evaluate(() => (window.preview.fakeRadios['IC-7610'].network.isLinkDown = true));
  await page.getByRole('button', { name: 'Try now' }).waitFor();
  await capture('transmit-link-lost');
});
