import { test } from './screenshotTest';

const WATERFALL_FILL_MS = 4_000;

const writeParameters = (page, values) =>
  page.evaluate(
    (entries) =>
      Promise.all(entries.map((entry) => window.preview.services.parameters.write(...entry))),
    Object.entries(values),
  );

test('operate layout', async ({ app, page, capture }) => {
  await app.openConnected();
  await writeParameters(page, {
    isDualWatch: true,
    tunerState: 'on',
    isNoiseReductionOn: true,
    isNoiseBlankerOn: true,
  });
  await page.waitForTimeout(WATERFALL_FILL_MS);
  await capture('operate-receive');

  await page.evaluate(() => window.preview.services.secondaryVfos.startSplit(8_000));
  await writeParameters(page, { isRitOn: true, ritOffsetHz: -120 });
  await page.evaluate(() => window.preview.services.tuning.preferences.update({ isLocked: true }));
  await app.holdPtt();
  await capture('operate-split-transmit');
  await page.mouse.up();

  await app.pressButton('Back to radios');
  await app.connect('VHF station');
  await writeParameters(page, { isDualWatch: true, frequencyBHz: 1_296_200_000 });
  await app.pressButton('Unlock tuning');
  await capture('operate-three-frequencies');

  await app.openTab('Memories');
  await app.pressButton('Repeaters');
  await app.pressButton(/^Recall Hilltop/);
  await capture('operate-repeater-memory');
});

test('operate sheets', async ({ app, page, capture }) => {
  await app.openConnected();
  await writeParameters(page, { isDualWatch: true, isCompressorOn: true });
  for (const [name, label] of Object.entries({
    mode: /^Mode:/,
    filter: /^Filter/,
    power: /^RF power:/,
    audio: /^Volume:/,
    tuner: /^Tuner:/,
    band: /^Choose band/,
    scope: /^Scope:/,
    step: /^Tuning step:/,
    sub: /^VFO B:/,
  })) {
    await app.pressButton(label);
    await capture(`operate-${name}`);
    await app.closeSheet();
  }
  await app.enterFrequency('250');
  await capture('operate-keypad');
});

test('more controls', async ({ app, page, capture }) => {
  await app.openConnected('Portable');
  await writeParameters(page, { isToneOn: true, isRitOn: true, ritOffsetHz: 250 });
  await app.pressButton(/^More:/);
  for (const name of ['Noise', 'RF', 'Split', 'RIT', 'Repeater']) {
    await app.selectOption(name);
    await capture(`more-${name.toLowerCase()}`);
  }
});

test('operate a receiver', async ({ app, page, capture }) => {
  await app.openConnected('Attic receiver');
  await page.evaluate(() => window.preview.services.tuning.tuneTo(2_400_250_000, 'NXDN-VN'));
  await capture('operate-receiver');
});
