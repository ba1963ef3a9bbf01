import { openTextModeTab } from './openTextModeTab';
import { expect, test } from './previewTest';

async function openCwTab(app) {
  await app.openConnected();
  await openTextModeTab(app, 'CW');
  await app.pressButton('Tune to 14.030 MHz');
  await app.page.evaluate(() => {
    window.keyedText = '';
    window.preview.fakeRadios['IC-7610'].keyer.onSymbol((symbol) => (window.keyedText += symbol));
  });
}

test('a callsign decoded from RTTY fills the log form', async ({ app, page }) => {
  await app.openConnected();
  await openTextModeTab(app, 'RTTY');
  await app.pressButton('Tune to 14.083 MHz');

  await page.getByRole('link', { name: 'Callsign E A 3 X B B' }).first().click({ timeout: 40_000 });
  await app.pressButton('Log E A 3 X B B');

  await expect(page.getByRole('textbox', { name: 'Callsign' })).toHaveValue('EA3XBB');
});

test('a tap beside a callsign offers it in a sheet', async ({ app, page }) => {
  await app.openConnected();
  await openTextModeTab(app, 'CW');
  await page.evaluate(() =>
    window.preview.services.conversations.cw.addReceivedText('QRZ DE OH2XDD'),
  );

  await page.getByText('QRZ DE').click({ position: { x: 4, y: 4 } });
  await app.pressButton('OH2XDD');

  await expect(app.getButton('Log O H 2 X D D')).toBeVisible();
});

test('an edited macro is keyed with its variables filled in', async ({ app, page }) => {
  await openCwTab(app);
  await app.pressButton('Edit macros');
  await app.pressButton('CQ');
  await app.fillFields({ 'Button name': 'Ident', Text: 'de {MYCALL}' });
  await app.pressButton('Save macro');
  await expect(app.getButton('Ident')).toBeVisible();
  await app.pressButton('Back');

  await app.pressButton('Send Ident');

  await expect
    .poll(() => page.evaluate(() => window.keyedText), { timeout: 20_000 })
    .toBe('DE DL1XYZ');
});

test('characters that CW cannot send are pointed out before sending', async ({ app, page }) => {
  await openCwTab(app);

  await app.fillFields({ 'Text to send': 'grüße #1' });

  await expect(page.getByText('CW can’t send Ü #')).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();
});
