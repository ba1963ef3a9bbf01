export async function connectCluster({ app, page }) {
  await app.openTab('Cluster');
  await app.pressButton('Connect');
  await page.getByRole('button', { name: /^V K 6 X L C,/ }).waitFor();
}

/** Starts and ends on the Alerts screen. */
export async function addAlert({ app, page }, pattern) {
  await app.pressButton('Add alert');
  await app.fillFields({ 'Callsign or pattern': pattern });
  await app.pressButton('Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function lookUpCall({ app, page }, call) {
  await app.fillFields({ 'Look up a callsign': call });
  await page.keyboard.press('Enter');
}

export function announceSpot(page, spot) {
  return page.evaluate((nodeSpot) => window.preview.fakeClusterNode.announceSpot(nodeSpot), spot);
}

export function setOnline(page, isOnline) {
  return page.evaluate((state) => window.preview.platform.internet.status.setState(state), {
    isOnline,
  });
}
