import { expect } from '../e2e/previewTest';
import { test } from './screenshotTest';

test('fax', async ({ app, page, capture }) => {
  await app.openConnected();
  await app.openTab('Fax');
  await capture('fax-idle');
  await app.pressButton('Gallery');
  await capture('fax-gallery-empty');
  await app.pressButton('Receive a chart');
  await app.pressButton('Choose a station');
  await capture('fax-stations');
  await app.pressButton('DDK Pinneberg, 7880 kHz');
  await capture('fax-waiting');
  await expect(page.getByText('A chart is starting')).toBeVisible();
  await capture('fax-phasing');
  await expect(page.getByText(/^1\d\d lines/)).toBeVisible({ timeout: 100_000 });
  await capture('fax-receiving');
  await app.pressButton('Speed and alignment');
  await capture('fax-adjust');
  await app.closeSheet();

  await page.evaluate(() => (window.preview.platform.files.isFull = true));
  await app.pressButton('Stop and save');
  await expect(app.getButton('Try again')).toBeVisible();
  await capture('fax-save-failed');
  await page.evaluate(() => (window.preview.platform.files.isFull = false));
  await app.pressButton('Try again');
  await app.pressButton('Gallery');
  await capture('fax-gallery');
  await app.pressButton(/^DDK Pinneberg, /);
  await app.pressButton('Zoom in');
  await capture('fax-chart');
});
