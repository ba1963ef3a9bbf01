import { test } from './screenshotTest';

test('radios and editor', async ({ app, capture }) => {
  await app.open('empty');
  await capture('radios-empty');
  await app.pressButton('Add radio');
  await capture('editor-network');
  await app.selectOption('IC-7300');
  await app.fillFields({ Name: 'Club station', Callsign: 'DL1XYZ', Locator: 'JO6' });
  await app.pressButton('Save radio');
  await capture('editor-invalid');
  await app.pressButton('Back');
  await capture('editor-discard');
});

test('radio list', async ({ app, capture }) => {
  await app.open();
  await capture('radios-list');
  await app.connect();
  await app.pressButton('Back to radios');
  await capture('radios-connected');
});

test('failure and set-up guide', async ({ app, capture, page }) => {
  await app.open();
  await page.evaluate(() => (window.preview.fakeRadios['IC-705'].network.shouldRefuseLogin = true));
  await app.pressButton(/^Portable,/);
  await capture('radios-failure');
  await app.pressButton('How to set up your radio');
  await capture('setup-guide');
  await page.getByText('doesn’t encrypt').scrollIntoViewIfNeeded();
  await capture('setup-guide-remote');
});
