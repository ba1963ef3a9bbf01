import { readFileSync } from 'node:fs';
import { TEST_CERTIFICATE_FILE, TEST_CERTIFICATE_PASSWORD } from '../../dev/logbook/testAccounts';
import {
  chooseFile,
  chooseFromMenu,
  createAdifText,
  getRows,
  openAndImport,
  openSampleLog,
} from './logbookSupport';
import { expect, test } from './previewTest';

test('a mass change sets the QSOs of the last 30 days back to not sent', async ({ app, page }) => {
  const recentQsos = Array.from({ length: 50 }, (_, index) => ({
    ageDays: index % 29,
    LOTW_QSL_SENT: 'Y',
  }));
  await openAndImport(app, createAdifText([...recentQsos, { ageDays: 40, LOTW_QSL_SENT: 'Y' }]));
  await app.pressButton('Done');

  await app.pressButton('Filter by date');
  await app.selectOption('Last 30 days');
  await chooseFromMenu(app, 'Select QSOs');
  await app.pressButton('Select all');
  await app.pressButton('Change');
  await app.selectOption('Not sent');
  await app.pressButton('Change 50 QSOs');

  await expect(getRows(app, /LoTW not sent/).first()).toBeVisible();
  await expect(getRows(app, /LoTW sent/)).toHaveCount(0);
  await app.pressButton('Logbook menu');
  await expect(page.getByText('50 for LoTW, 51 for QRZ')).toBeVisible();
});

test('an import with one malformed record among 10 adds 9 and skips 1', async ({ app, page }) => {
  const records = Array.from({ length: 10 }, (_, index) =>
    index === 6 ? { QSO_DATE: '20261341' } : {},
  );

  await openAndImport(app, createAdifText(records));

  await expect(page.getByLabel('Added: 9')).toBeVisible();
  await expect(page.getByLabel('Skipped: 1')).toBeVisible();
  await expect(page.getByText('The date “20261341” is not a real date.')).toBeVisible();
  await expect(page.getByPlaceholder('Search 9 QSOs')).toBeVisible();
});

test('deleting all QSOs keeps one that was logged during the confirmation', async ({
  app,
  page,
}) => {
  await openAndImport(app, createAdifText([{}, {}, {}]));
  await app.pressButton('Done');
  await chooseFromMenu(app, 'Select QSOs');
  await app.pressButton('Select all');
  await app.pressButton('Delete');
  await page.evaluate(() =>
    window.preview.services.logbook.logQso({ call: 'W1AW', band: '20m', mode: 'FT8' }),
  );

  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(getRows(app)).toHaveCount(1);
  await expect(getRows(app, /^W 1 A W/)).toBeVisible();
});

test('the quick log takes the frequency and mode from the radio', async ({ app, page }) => {
  await app.openConnected();

  await app.pressButton('Log QSO');
  await app.fillFields({ Callsign: 'zs6xaa' });
  await expect(page.getByRole('dialog')).toContainText('South AfricaNew country');
  await app.pressButton('Save QSO');

  await app.openTab('Log');
  await expect(getRows(app, /^Z S 6 X A A, 20 m SSB, .*59 \/ 59/)).toBeVisible();
});

test('a failed save keeps the form, and the list shows the edit after the retry', async ({
  app,
  page,
}) => {
  await openSampleLog(app);
  await getRows(app).first().click();
  await app.fillFields({ Name: 'Grace' });
  await page.evaluate(() => (window.preview.platform.database.isFull = true));
  await app.pressButton('Save QSO');
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');

  await page.evaluate(() => (window.preview.platform.database.isFull = false));
  await app.pressButton('Save QSO');

  await expect(getRows(app, /Grace/)).toBeVisible();
});

test('scrolling reaches the oldest QSO of a log with several pages', async ({ app, page }) => {
  await openAndImport(
    app,
    createAdifText(Array.from({ length: 120 }, (_, ageDays) => ({ ageDays }))),
  );
  await app.pressButton('Done');
  await getRows(app).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4_000);
    await expect(getRows(app, /^K 1 1 9 X A/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('an export of a search holds only its matches', async ({ app, page }) => {
  await openAndImport(app, createAdifText([{}, { CALL: 'SM5XHH' }, {}]));
  await app.pressButton('Done');
  await app.fillFields({ 'Search the log': 'sweden' });
  await expect(getRows(app)).toHaveCount(1);

  const download = page.waitForEvent('download');
  await chooseFromMenu(app, 'Export filtered QSOs');

  expect(readFileSync(await (await download).path(), 'utf8').match(/<CALL:\S+/g)).toEqual([
    '<CALL:6>SM5XHH',
  ]);
});

test('an upload waits while offline and then finishes', async ({ app, page }) => {
  const setOnline = (isOnline) =>
    page.evaluate((state) => window.preview.platform.internet.status.setState(state), { isOnline });
  await openSampleLog(app);
  await setOnline(false);
  await chooseFromMenu(app, 'Upload pending QSOs');
  await expect(page.getByText('1 QSO left out: logged as DL1XYZ/P.')).toBeVisible();
  await app.pressButton('Upload 3 QSOs to LoTW');
  await expect(page.getByRole('heading', { name: 'LoTW upload: offline' })).toBeVisible();

  await setOnline(true);

  await expect(page.getByLabel('Uploaded: 3')).toBeVisible();
});

test('LoTW is set up from a certificate file and a location', async ({ app, page }) => {
  await app.open('empty');
  await app.openTab('Settings');
  await app.pressButton('Logbook of The World: Not set up');

  await chooseFile(
    app,
    'Certificate: Import',
    'DL1XYZ.p12',
    await TEST_CERTIFICATE_FILE.readBytes(),
  );
  await page.getByLabel('File password').fill(TEST_CERTIFICATE_PASSWORD);
  await app.pressButton('Import');
  await app.pressButton('Station location: Not set');
  await app.fillFields({ Locator: 'JO62qm', 'CQ zone': '14' });
  await app.pressButton('Save');

  await expect(page.getByText(/^Ready to upload/)).toBeVisible();
});
