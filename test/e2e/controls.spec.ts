import { REGISTER } from '../../dev/radio/rigSpecifications';
import { measureTone } from '../support/audio';
import { expect, test } from './previewTest';

/** Runs in the page. Replaces the band with one tone on Main and another on Sub. */
function installTones() {
  const { band } = window.preview.fakeRadios['IC-7610'];
  const createSignal = (frequencyHz, modulation, toneHz) => ({
    frequencyHz,
    modulation,
    audioRange: { lowerHz: toneHz - 40, upperHz: toneHz + 40 },
    snrDb: 30,
    getAmplitude: () => 1,
    renderAudio: (output) =>
      output.set(output.map((_, index) => Math.sin((2 * Math.PI * toneHz * index) / 12_000))),
  });
  band.signals = [createSignal(14_225_000, 'usb', 700), createSignal(7_141_000, 'lsb', 1_900)];
}

/** Runs in the page. */
function captureNextBlock() {
  return new Promise((resolve) => {
    const unsubscribe = window.preview.platform.audioDevice.onPlayback(({ left, sampleRateHz }) => {
      unsubscribe();
      resolve({ samples: [...left], sampleRateHz });
    });
  });
}

async function findAudibleTonesHz(page) {
  const { samples, sampleRateHz } = await page.evaluate(captureNextBlock);
  return [700, 1_900].filter((toneHz) => measureTone(samples, sampleRateHz, toneHz) > 0.08);
}

test.beforeEach(async ({ app, page }) => {
  await app.openConnected('Home shack');
  // Drawing the sweeps in software can delay the fake's replies beyond their timeout.
  await page.evaluate(
    (register) => window.preview.fakeRadios['IC-7610'].rig.registers.setValue(register, 0),
    REGISTER.scopeOutput,
  );
});

test('dual watch plays both VFOs and shows its indicator', async ({ page }) => {
  const dualWatch = page.getByRole('switch', { name: 'Dual watch' });
  await page.evaluate(installTones);
  await expect.poll(() => findAudibleTonesHz(page)).toEqual([700]);

  await dualWatch.click();

  await expect.poll(() => findAudibleTonesHz(page)).toEqual([700, 1_900]);
  await expect(dualWatch).toBeChecked();
  await expect(page.getByRole('img', { name: 'B marker at 7.141 MHz' })).toBeVisible();
});

test('a quick split moves the transmit frequency and shows its indicator', async ({
  app,
  page,
}) => {
  await app.pressButton(/^More:/);
  await app.selectOption('Split');

  await app.selectOption('+5 kHz');

  await expect(app.getButton('Split +5 kHz')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.preview.fakeRadios['IC-7610'].rig.transmitFrequencyHz))
    .toBe(14_230_000);
});

test('Tune runs a tuner cycle', async ({ app }) => {
  await app.pressButton('Tuner: Off');

  await app.pressButton('Tune');

  await expect(app.getButton('Tuner: Tuned')).toBeVisible();
});
