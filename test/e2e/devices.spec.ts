import {
  connectCatClient,
  learnControl,
  openMidiScreen,
  sendMidiBytes,
  switchCatServerOn,
} from './externalControl';
import { expect, test } from './previewTest';

const KNOB_TURN = [0xb0, 16, 65, 16, 65, 16, 65, 16, 63, 16, 63];

function pollRadioFrequency(page, model) {
  return expect.poll(() =>
    page.evaluate((name) => window.preview.fakeRadios[name].rig.selectedVfo.frequencyHz, model),
  );
}

test('the IC-7300 asks for its cable, and connects when it is plugged in', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() => window.preview.platform.usb.setCablePluggedIn(false));
  await app.pressButton(/^Club station,/);
  await expect(page.getByRole('alert')).toContainText('USB');

  await page.evaluate(() => window.preview.platform.usb.setCablePluggedIn(true));

  await expect(page.getByRole('img', { name: 'Spectrum and waterfall' })).toBeVisible();
});

test('the question about a CAT client waits until a transmission ends', async ({ app, page }) => {
  await app.openConnected();
  await switchCatServerOn(app);
  await app.pressButton('Back');
  await app.openTab('Radio');
  await app.holdPtt();
  await connectCatClient(page);
  await expect(page.getByText(/On air · 2:5[0-7] left/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.mouse.up();

  await expect(app.getButton('Allow')).toBeVisible();
});

test('a MIDI knob that is reassigned from Volume tunes the radio', async ({ app, page }) => {
  await app.openConnected();
  await page.evaluate(() => window.preview.platform.midi.attachDevice());
  await openMidiScreen(app);
  await learnControl(app, 'Volume', KNOB_TURN);
  await app.pressButton('Assign');
  await learnControl(app, 'Tuning dial', KNOB_TURN);
  await app.pressButton('Reassign');
  await expect(app.getButton('Volume: Learn')).toBeVisible();

  await sendMidiBytes(page, [0xb0, 16, 66]);

  await pollRadioFrequency(page, 'IC-7610').toBe(14_225_200);
});

test.describe('the simulator’s panel', () => {
  test.use({ viewport: { width: 1100, height: 880 }, isMobile: false, hasTouch: false });

  test('tunes the radio by CAT after the operator allows it', async ({ app, page }) => {
    await app.openConnected();
    await switchCatServerOn(app);
    await page.getByRole('switch', { name: 'Computer connected' }).click();
    await app.pressButton('Allow');

    await page.getByRole('textbox', { name: 'rigctl command' }).press('Enter');

    await pollRadioFrequency(page, 'IC-7610').toBe(14_074_000);
  });

  test('teaches a MIDI pad', async ({ app, page }) => {
    await app.open();
    await openMidiScreen(app);
    await page.getByRole('switch', { name: 'Controller plugged in' }).click();
    await learnControl(app, 'PTT', []);

    await app.pressButton('Pad 1');
    await app.pressButton('Assign');

    await expect(app.getButton('PTT: Note 36')).toBeVisible();
  });
});
