import { openTextModeTab } from '../e2e/openTextModeTab';
import { expect } from '../e2e/previewTest';
import { test } from './screenshotTest';

/** Adds text as if it had been decoded, which would take a minute in real time. */
function receiveText(page, family, text) {
  return page.evaluate(
    ([familyName, receivedText]) => {
      const conversation = window.preview.services.conversations[familyName];
      conversation.endReception();
      conversation.addReceivedText(receivedText);
      conversation.endReception();
    },
    [family, text],
  );
}

const waitForLock = (page) =>
  page.getByText('Locked', { exact: true }).waitFor({ timeout: 30_000 });

test('CW', async ({ app, page, capture }) => {
  await app.openConnected();
  await openTextModeTab(app, 'CW');
  await capture('cw-wrong-mode');
  await app.pressButton('Tune to 14.030 MHz');
  await receiveText(page, 'cw', 'CQ CQ DE SM5XHH SM5XHH K');
  await page
    .getByRole('link', { name: /^Callsign S M 5/ })
    .first()
    .click();
  await waitForLock(page);
  await capture('cw-receiving');
  await app.pressButton('Send Report');
  await app.pressButton('Send CQ');
  await capture('cw-sending');
  await app.pressButton('Stop');
  await app.fillFields({ 'Text to send': 'GRÜSSE #1' });
  await capture('cw-stopped');
  await app.pressButton(/^Keyer:/);
  await capture('cw-keyer');
});

test('RTTY and macros', async ({ app, page, capture }) => {
  await app.openConnected();
  await openTextModeTab(app, 'RTTY');
  await app.pressButton('Use USB-D');
  await capture('rtty-empty');
  await app.pressButton('Tune to 14.083 MHz');
  await receiveText(page, 'rtty', 'G4XCC DE EA3XBB UR RST 599 599\nNAME JORDI, QTH GIRONA JN11 KN');
  await waitForLock(page);
  await capture('rtty-receiving');
  await page
    .getByText(/NAME JORDI/)
    .first()
    .click({ position: { x: 10, y: 40 } });
  await capture('rtty-log-values');
  await app.closeSheet();
  await app.pressButton(/^Format:/);
  await capture('rtty-format');
  await app.closeSheet();
  await app.pressButton('Edit macros');
  await capture('macros');
  await app.pressButton('Report');
  await capture('macro-editor');
});

test('PSK', async ({ app, page, capture }) => {
  await app.openConnected();
  await app.openTab('Digital');
  await expect(page.getByRole('radio', { name: 'QPSK31' })).toBeInViewport({ ratio: 0.9 });
  await app.selectOption('BPSK31');
  await capture('psk-empty');
  await app.pressButton('Tune to 14.070 MHz');
  await waitForLock(page);
  await capture('psk-receiving');
});

test('CW on a receiver', async ({ app, page, capture }) => {
  await app.openConnected('Attic receiver');
  await openTextModeTab(app, 'CW');
  await app.pressButton(/^Tune to/);
  await receiveText(page, 'cw', 'CQ TEST EA8XRM EA8XRM G4XCC 5NN 14 TU '.repeat(14));
  await waitForLock(page);
  await capture('cw-receiver');
});
