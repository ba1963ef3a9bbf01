import { expect } from '../e2e/previewTest';
import { test } from './screenshotTest';

const SLOT_WAIT = { timeout: 90_000 };

test('digital', async ({ app, page, capture }) => {
  await app.openConnected();
  await app.openTab('Digital');
  await capture('digital-tune');
  await app.pressButton('Tune to 14.074.000');
  await capture('digital-listening');
  await expect(page.getByText(/UTC · ([6-9]|\d\d) decodes/).first()).toBeVisible(SLOT_WAIT);
  await capture('digital-decodes');
  for (const [name, label] of Object.entries({
    details: /^Details of/,
    transmit: /Hz · Even$/,
    bands: /^FT8 band/,
    filter: /^Show:/,
  })) {
    await app.getButton(label).first().click();
    await capture(`digital-${name}`);
    await app.closeSheet();
  }
  await app
    .getButton(/^Details of/)
    .last()
    .hover();
  await page.mouse.wheel(0, 200);
  await expect(app.getButton('Newest')).toBeVisible();
  await capture('digital-scrolled');
  await app.pressButton('Newest');
  await expect(app.getButton('Newest')).toBeHidden();

  await page.evaluate(() => window.preview.services.digitalPreferences.update({ autoLog: false }));
  await app.selectOption('FT4');
  await app.pressButton('Call CQ');
  await expect(page.getByText(/^Sending · ALC/)).toBeVisible(SLOT_WAIT);
  await capture('digital-sending');
  await expect(page.getByText('Calling you')).toBeVisible(SLOT_WAIT);
  await capture('digital-qso');
  await expect(page.getByText('QSO complete')).toBeVisible(SLOT_WAIT);
  await capture('digital-complete');
  await app.pressButton('Log QSO');
  await app.pressButton('Call CQ');
  await app.pressButton('Stop');
  await page.evaluate(() =>
    window.preview.services.digitalPreferences.update({ clockCorrectionMs: 700 }),
  );
  await expect(app.getButton('Correct')).toBeVisible(SLOT_WAIT);
  await capture('digital-clock');
  await app.pressButton('Dismiss');
  await app.openTab('Controls');
  await capture('digital-spots');
  await app.openTab('Digital');
  await app.selectOption('BPSK31');
  await capture('digital-psk');
  await app.openTab('Settings');
  await page.getByText('Reset clock correction').scrollIntoViewIfNeeded();
  await capture('digital-settings');
});
