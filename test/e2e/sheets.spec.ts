import { expect, test } from './previewTest';

test('a sheet that is closed while it opens leaves the screen', async ({ app, page }) => {
  await app.open();
  await app.openTab('Settings');
  await page.evaluate(() => {
    window.closePress = new Promise((resolve) => {
      new MutationObserver((_, observer) => {
        const closeButton = document.querySelector('[aria-label="Close"]');
        if (!closeButton) return;
        observer.disconnect();
        resolve(closeButton.click());
      }).observe(document.body, { childList: true, subtree: true });
    });
  });

  await app.pressButton(/^Callsign:/);
  await page.evaluate(() => window.closePress);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
