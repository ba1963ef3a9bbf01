import { importMemoryFile } from './importMemoryFile';
import { expect, test } from './previewTest';

test.beforeEach(async ({ app }) => {
  await app.openConnected('Portable');
  await app.openTab('Memories');
});

test('a memory added from the VFO is recalled with its duplex', async ({ app, page }) => {
  await app.pressButton('Add from VFO');
  await app.selectOption('DUP−');
  await app.fillFields({ Name: 'Valley', 'Frequency (MHz)': '145,7', 'Offset (MHz)': '0.6' });
  await app.pressButton('Mode: USB');
  await app.selectOption('FM');
  await app.pressButton('Save memory');

  await app.pressButton(/^Recall Valley/);

  await expect(app.getButton('DUP− 600 kHz')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.preview.fakeRadios['IC-705'].rig.transmitFrequencyHz))
    .toBe(145_100_000);
});

test('an import ends with a summary that names the skipped row', async ({ app, page }) => {
  await app.pressButton('Import, export and groups');

  await importMemoryFile(app, 'trip.csv', 'Name,Frequency,Mode\nQuay,156.6,FM\nHotspot,438.8,DMR');

  await expect(page.getByLabel('Added: 1')).toBeVisible();
  await expect(page.getByText('Row 3 · Hotspot')).toBeVisible();
});
