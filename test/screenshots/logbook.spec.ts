import { TEST_CERTIFICATE_FILE, TEST_CERTIFICATE_PASSWORD } from '../../dev/logbook/testAccounts';
import {
  chooseFile,
  chooseFromMenu,
  createAdifText,
  getRows,
  openSampleLog,
} from '../e2e/logbookSupport';
import { test } from './screenshotTest';

test('log list and filters', async ({ app, capture, page }) => {
  await openSampleLog(app);
  await app.pressButton('Filter by date');
  await capture('log-filter-date');
  await app.selectOption('Last 30 days');
  await capture('log-list');
  await app.pressButton('Filter by band');
  await page.getByRole('checkbox', { name: '20 m' }).click();
  await capture('log-filter-band');
  await app.closeSheet();
  await app.pressButton('Filter by upload');
  await capture('log-filter-upload');
  await app.closeSheet();
  await app.pressButton('Sort: Date');
  await app.selectOption('State');
  await capture('log-sort');
  await app.closeSheet();
  await app.fillFields({ 'Search the log': 'ZL9' });
  await capture('log-no-match');
});

test('log selection and editor', async ({ app, capture }) => {
  await openSampleLog(app);
  await app.pressButton('Logbook menu');
  await capture('log-menu');
  await app.pressButton('Select QSOs');
  await app.pressButton('Select all');
  await getRows(app).nth(1).click();
  await capture('log-selection');
  await app.pressButton('Change');
  await capture('log-mass-change');
  await app.closeSheet();
  await app.pressButton('End selection');
  await getRows(app).first().click();
  await capture('log-editor');
  await app.getButton('Delete QSO').scrollIntoViewIfNeeded();
  await capture('log-editor-end');
  await app.pressButton('Back');
  await app.pressButton('Add QSO');
  await app.pressButton('Save QSO');
  await capture('log-editor-invalid');
});

test('log import', async ({ app, capture }) => {
  await app.open('empty');
  await app.openTab('Log');
  await capture('log-empty');
  await chooseFile(app, 'Import ADIF file', 'contacts.csv', 'call,date');
  await capture('log-import-failed');
  const records = Array.from({ length: 10 }, (_, index) =>
    index === 6 ? { CALL: 'OK1XSS', QSO_DATE: '20261341' } : {},
  );
  await chooseFile(app, 'Choose a file', 'field-day.adi', createAdifText(records));
  await capture('log-import-summary');
  await app.pressButton('Done');
  await app.pressButton('Logbook menu');
  await chooseFile(app, 'Import ADIF file', 'lifetime.adi', createAdifText([{}]).repeat(200_000));
  await app.getButton('Cancel').waitFor();
  await capture('log-import-progress');
});

test('log uploads', async ({ app, capture, page }) => {
  await openSampleLog(app);
  await chooseFromMenu(app, 'Upload pending QSOs');
  await capture('log-upload-confirm');
  await page.evaluate(() => (window.preview.logServices.behavior = 'reject'));
  await app.selectOption('QRZ');
  await app.pressButton('Upload 3 QSOs to QRZ');
  await app.getButton('Done').waitFor();
  await capture('log-upload-rejected');
  await app.closeSheet();
  await page.evaluate(() => window.preview.platform.internet.status.setState({ isOnline: false }));
  await chooseFromMenu(app, 'Upload pending QSOs');
  await app.pressButton('Upload 3 QSOs to LoTW');
  await capture('log-upload-offline');
});

test('log settings', async ({ app, capture, page }) => {
  await app.open('empty');
  await app.openTab('Settings');
  await page.getByRole('switch', { name: 'Forward by UDP' }).click();
  await capture('log-forwarding');
  await app.closeSheet();
  await app.pressButton('QRZ Logbook: Not set up');
  await capture('log-qrz');
  await app.closeSheet();
  await app.pressButton('Logbook of The World: Not set up');
  await chooseFile(
    app,
    'Certificate: Import',
    'DL1XYZ.p12',
    await TEST_CERTIFICATE_FILE.readBytes(),
  );
  await app.pressButton('Import');
  await capture('log-lotw-password');
  await page.getByLabel('File password').fill(TEST_CERTIFICATE_PASSWORD);
  await app.pressButton('Import');
  await app.pressButton('Station location: Not set');
  await capture('log-lotw-location');
});

test('quick log', async ({ app, capture, page }) => {
  await app.openConnected();
  const [{ call }] = await page.evaluate(() =>
    window.preview.services.logbook.listQsos({ offset: 9 }),
  );
  await page.evaluate(() => window.preview.services.quickLog.open());
  await app.fillFields({ Callsign: call });
  // A browser scrolls the sheet's container to a field that gets the focus while it is sliding in.
  await page.getByRole('dialog').hover();
  await page.getByRole('dialog').evaluate((dialog) => {
    for (let element = dialog; element; element = element.parentElement) element.scrollTop = 0;
  });
  await capture('log-quick');
});
