import { expect, test } from './previewTest';
import { connectCluster } from './spotSteps';

const getRadioFrequencyHz = (page) =>
  page.evaluate(() => window.preview.fakeRadios['IC-705'].rig.selectedVfo.frequencyHz);

async function dragLeft(page, locator, distance) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test.beforeEach(({ app }) => app.openConnected('Portable'));

test('the keypad tunes the radio', async ({ app, page }) => {
  await app.enterFrequency('7.1');

  await expect.poll(() => getRadioFrequencyHz(page)).toBe(7_100_000);
});

test('the keypad refuses a frequency outside the coverage', async ({ app, page }) => {
  await app.enterFrequency('250');

  await expect(
    page.getByText('The IC-705 can’t tune to 250 MHz. It covers 0.03–200 and 400–470 MHz.'),
  ).toBeVisible();
});

test('a tap on a signal in the waterfall tunes to it', async ({ page }) => {
  await page
    .getByRole('img', { name: 'Spectrum and waterfall' })
    .click({ position: { x: 269, y: 170 } });

  await expect.poll(() => getRadioFrequencyHz(page)).toBe(14_233_000);
});

test('dragging the waterfall to the left tunes up', async ({ page }) => {
  await dragLeft(page, page.getByRole('img', { name: 'Spectrum and waterfall' }), 78);

  await expect.poll(() => getRadioFrequencyHz(page)).toBeGreaterThan(14_232_000);
});

test('dragging the dial to the left tunes up', async ({ page }) => {
  await dragLeft(page, page.getByRole('slider', { name: 'Tuning dial' }), 80);

  await expect.poll(() => getRadioFrequencyHz(page)).toBeGreaterThan(14_225_500);
});

test('the tuning lock ignores a tap on a spot label', async ({ app, page }) => {
  await connectCluster({ app, page });
  await app.openTab('Radio');
  await page.evaluate(() => window.preview.services.tuning.preferences.update({ isLocked: true }));

  await app.pressButton('Tune to V K 6 X L C');

  await expect(page.getByText('Tuning is locked')).toBeVisible();
  await expect(app.getFrequency()).toContainText('14.225.000');
});

test('a mode change on the radio’s panel appears in the app', async ({ app, page }) => {
  await page.evaluate(() => window.preview.fakeRadios['IC-705'].rig.pressModeKey('CW'));

  await expect(app.getButton('Mode: CW')).toBeVisible();
});
