import { expect, test } from './previewTest';
import { addAlert, announceSpot, connectCluster, lookUpCall, setOnline } from './spotSteps';

const K1ABC_SPOT = { call: 'K1ABC', kilohertz: 14_238 };

async function connectClusterWithAlert({ app, page }) {
  await connectCluster({ app, page });
  await app.pressButton('Alerts');
  await addAlert({ app, page }, 'k1*');
  await app.pressButton('Back');
}

function getNotifications(page) {
  return page.evaluate(() => window.preview.platform.notifications.tray.getState());
}

function getSpotCommands(page) {
  return page.evaluate(() =>
    window.preview.fakeClusterNode.receivedLines.filter((line) => line.startsWith('DX')),
  );
}

test('a cluster spot that matches an alert gives a notification and a highlighted label in the waterfall', async ({
  app,
  page,
}) => {
  await app.open();
  await connectClusterWithAlert({ app, page });
  await app.openTab('Radio');
  await app.connect();

  await announceSpot(page, K1ABC_SPOT);

  await expect.poll(() => getNotifications(page)).toMatchObject([{ title: 'K1ABC spotted' }]);
  await expect(app.getButton('Tune to K 1 A B C, alert')).toHaveCSS(
    'background-color',
    'rgb(187, 160, 255)',
  );
});

test('the map marks a call at FN42 with its heading and distance from JO62', async ({
  app,
  page,
}) => {
  await app.open('empty');
  await app.openTab('Map');
  await app.pressButton('Set locator');
  await app.fillFields({ Locator: 'JO62' });
  await app.pressButton('Save');

  await lookUpCall({ app, page }, 'k1abc');
  await expect(page.getByText('Not found')).toBeVisible();
  await app.pressButton('Sign in to QRZ or HamQTH for details');
  await app.fillFields({ 'User name': 'operator', Password: 'preview' });
  await app.pressButton('Sign in');

  await expect(page.getByRole('img', { name: 'Map marking JO62 and K1ABC' })).toBeVisible();
  await expect(page.getByLabel('Heading: 296°')).toBeVisible();
  await expect(page.getByLabel('Distance: 6,043 km')).toBeVisible();
});

test('in airplane mode a cached call is shown and labelled offline', async ({ app, page }) => {
  await app.open();
  await app.openTab('Map');
  await lookUpCall({ app, page }, 'OY1XVV');
  await expect(page.getByText('Vagnur · Faroe Islands')).toBeVisible();
  await app.pressButton('Clear the search');

  await setOnline(page, false);
  await lookUpCall({ app, page }, 'OY1XVV');

  await expect(page.getByText(/^Offline · saved/)).toBeVisible();
  await expect(page.getByText('Vagnur · Faroe Islands')).toBeVisible();
});

test('a tap on a waterfall label tunes to the spot and fills in the log', async ({ app, page }) => {
  await app.open();
  await connectCluster({ app, page });
  await app.openTab('Radio');
  await app.connect();

  await app.pressButton('Tune to V K 6 X L C');

  await expect(app.getFrequency()).toContainText('14.216.000');
  await app.pressButton('Log QSO');
  await expect(page.getByRole('textbox', { name: 'Callsign' })).toHaveValue('VK6XLC');
});

test('without a radio, a tapped notification opens the spot on the map', async ({ app, page }) => {
  await app.open();
  await connectClusterWithAlert({ app, page });
  await announceSpot(page, K1ABC_SPOT);
  await expect.poll(() => getNotifications(page)).toHaveLength(1);
  const [notification] = await getNotifications(page);

  await page.evaluate(
    ({ id }) => window.preview.platform.notifications.tapNotification(id),
    notification,
  );

  await expect(page.getByRole('img', { name: /^Map marking .* and K1ABC/ })).toBeVisible();
});

test('with notifications refused, an alert shows a banner', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => (window.preview.platform.notifications.isGranted = false));
  await connectClusterWithAlert({ app, page });

  await announceSpot(page, K1ABC_SPOT);

  await expect(app.getButton(/^K1ABC spotted/)).toBeVisible();
});

test('a spot confirmed while offline is queued, then sent', async ({ app, page }) => {
  await app.open();
  await connectCluster({ app, page });
  await setOnline(page, false);
  await app.pressButton('Send a spot');
  await app.fillFields({ Callsign: 'ja1xee', 'Frequency in kHz': '14025,5', Comment: 'up 2' });
  await app.pressButton('Review');
  await app.pressButton('Send spot');
  await expect(page.getByText('Waiting to be sent')).toBeVisible();

  await setOnline(page, true);

  await expect.poll(() => getSpotCommands(page)).toEqual(['DX 14025.5 JA1XEE up 2']);
});

test('a password typed for one node is discarded when another node is chosen', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() => (window.preview.fakeClusterNode.password = 'secret'));
  await app.openTab('Cluster');
  await app.pressButton('Connect');
  await expect(page.getByText('The node needs your password')).toBeVisible();
  await app.pressButton('Node settings');

  await app.fillFields({ Password: 'secret', Address: 'other.example.net' });
  await app.pressButton('Connect');

  await expect(page.getByText('Couldn’t reach the node')).toBeVisible();
  const secrets = await page.evaluate(() => [
    ...window.preview.platform.secureStore.secrets.values(),
  ]);
  expect(secrets).not.toContain('secret');
});
