import { expect, test } from './previewTest';

const QSO_TIMEOUT_MS = 150_000;

test('on 14.074 MHz the waterfall shows 20 m and FT8 decodes appear within 30 s', async ({
  app,
  page,
}) => {
  await app.openConnected();

  await app.enterFrequency('14.074');

  await expect(page.getByText(/^20 m · Digi/)).toBeVisible();
  await app.openTab('Digital');
  await expect(app.getButton(/^Answer CQ /).first()).toBeVisible({ timeout: 30_000 });
});

test('a completed FT8 QSO is logged once, with grid and reports', async ({ app, page }) => {
  test.setTimeout(QSO_TIMEOUT_MS + 90_000);
  await app.openConnected();
  const startEpochMs = Date.now();
  await app.openTab('Digital');
  await app.pressButton('Tune to 14.074.000');

  await app
    .getButton(/^Answer CQ /)
    .first()
    .click();

  await expect(page.getByText('QSO logged', { exact: true })).toBeVisible({
    timeout: QSO_TIMEOUT_MS,
  });
  const call = (await app.getButton(/^Look up /).getAttribute('aria-label')).replace(
    'Look up ',
    '',
  );
  const qsos = await page.evaluate(() => window.preview.services.logbook.listQsos());
  const report = expect.stringMatching(/^[+-]\d\d$/);
  expect(qsos.filter(({ startAt }) => startAt >= startEpochMs)).toMatchObject([
    {
      call,
      mode: 'FT8',
      grid: expect.stringMatching(/^[A-R]{2}\d\d$/),
      rstSent: report,
      rstRcvd: report,
    },
  ]);
});
