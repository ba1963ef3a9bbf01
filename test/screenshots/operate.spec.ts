import { test } from './screenshotTest';

const WATERFALL_FILL_MS = 5_000;

test('operate', async ({ app, page, capture }) => {
  await app.openConnected();
  await page.waitForTimeout(WATERFALL_FILL_MS);
  await capture('operate-receive');
  for (const [name, label] of Object.entries({
    mode: /^Mode:/,
    audio: /^Volume:/,
    band: /^Choose band/,
  })) {
    await app.pressButton(label);
    await capture(`operate-${name}`);
    await app.closeSheet();
  }
  await app.enterFrequency('250');
  await capture('operate-keypad');
});
