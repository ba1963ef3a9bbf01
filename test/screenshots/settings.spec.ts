import { test } from './screenshotTest';

test('settings and about', async ({ app, capture }) => {
  await app.open();
  await app.openTab('Settings');
  await capture('settings');
  await app.pressButton(/^Callsign:/);
  await capture('settings-station');
  await app.closeSheet();
  await app.getButton('About').scrollIntoViewIfNeeded();
  await capture('settings-end');
  await app.pressButton('About');
  await capture('settings-about');
  await app.pressButton('Licences');
  await capture('settings-licences');
  await app.pressButton('@babel/runtime');
  await capture('settings-licence');
});

test('full storage', async ({ app, page, capture }) => {
  await app.open();
  await app.openTab('Settings');
  await page.evaluate(() => (window.preview.platform.keyValueStore.isFull = true));
  await app.selectOption('Region 2');
  await capture('settings-storage-full');
});
