import { expect, test } from './previewTest';

test('a chart from a station preset can be shared and deleted in the gallery', async ({
  app,
  page,
}) => {
  await app.openConnected();
  await app.openTab('Fax');
  await app.pressButton('Choose a station');
  await app.pressButton('DDK Pinneberg, 7880 kHz');
  await expect(page.getByText(/^([5-9]|\d\d) lines · 120 LPM/)).toBeVisible({ timeout: 40_000 });
  await app.pressButton('Stop and save');
  await app.pressButton('Gallery');
  await app.pressButton(/^DDK Pinneberg, /);

  const download = page.waitForEvent('download');
  await app.pressButton('Share');
  expect((await download).suggestedFilename()).toMatch(/^fax-.+Z\.png$/);

  await app.pressButton('Delete chart');
  await app.pressButton('Delete');
  await expect(page.getByText('No charts yet')).toBeVisible();
});
