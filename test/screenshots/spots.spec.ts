import { addAlert, announceSpot, connectCluster, lookUpCall, setOnline } from '../e2e/spotSteps';
import { test } from './screenshotTest';

const DRAWING_MS = 2_500;

test('cluster', async ({ app, page, capture }) => {
  await app.open();
  await connectCluster({ app, page });
  await app.pressButton('Alerts');
  await capture('alerts-empty');
  await page.evaluate(() => (window.preview.platform.notifications.isGranted = false));
  for (const pattern of ['3Y0*', 'K1*']) await addAlert({ app, page }, pattern);
  await announceSpot(page, {
    call: 'EA8/DL1XYZ/QRP',
    kilohertz: 10_368_100,
    spotter: 'EA8/G4XCC-#',
    comment: 'a comment of thirty characters',
  });
  await announceSpot(page, { call: 'K1ABC', kilohertz: 14_238, comment: 'loud into EU' });
  await app.pressButton('Dismiss alert');
  await capture('alerts');
  await app.pressButton('Edit K1*');
  await capture('alerts-editor');
  await app.closeSheet();
  await app.pressButton('Back');
  await capture('cluster');
  await app.pressButton(/^Band filter/);
  await app.pressButton('160 m');
  await capture('cluster-filter');
  await app.pressButton('Done');
  await capture('cluster-no-match');
});

test('cluster connection', async ({ app, page, capture }) => {
  await app.open('empty');
  await app.openTab('Cluster');
  await capture('cluster-empty');
  await app.pressButton('Choose a node');
  await app.fillFields({ Address: 'typo.example.net', 'Log in as': 'DL1XYZ' });
  await capture('cluster-node');
  await app.pressButton('Connect');
  await capture('cluster-unreachable');
  await app.pressButton('Node settings');
  await app.fillFields({ Address: 'dx.example.net' });
  await app.pressButton('Connect');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await app.pressButton('Send a spot');
  await setOnline(page, false);
  await app.fillFields({ Callsign: 'JA1XEE', 'Frequency in kHz': '14025.5', Comment: 'up 2' });
  await capture('cluster-send');
  await app.pressButton('Review');
  await capture('cluster-confirm');
  await app.pressButton('Send spot');
  await page.getByText(/waits up to/).waitFor();
  await page.getByText(/waits up to/).waitFor({ state: 'detached' });
  await capture('cluster-offline');
  await setOnline(page, true);
  await page.getByText('Connected', { exact: true }).waitFor();
  await page.evaluate(() => window.preview.fakeClusterNode.replaceSession());
  await capture('cluster-replaced');
});

test('spot labels', async ({ app, page, capture }) => {
  await app.openConnected();
  await connectCluster({ app, page });
  await capture('cluster-with-radio');
  await page.evaluate(() => window.preview.services.alerts.addAlert('K1*'));
  await app.openTab('Radio');
  await announceSpot(page, { call: 'K1ABC', kilohertz: 14_238 });
  await page.waitForTimeout(DRAWING_MS);
  await capture('operate-spots');
});

test('map', async ({ app, page, capture }) => {
  await app.open();
  await connectCluster({ app, page });
  await app.openTab('Map');
  await page.waitForTimeout(DRAWING_MS);
  await capture('map-spots');
  await lookUpCall({ app, page }, 'VK9XXA');
  await page.waitForTimeout(DRAWING_MS);
  await capture('map-not-found');
  await lookUpCall({ app, page }, 'K1ABC');
  await page.getByText('QRZ', { exact: true }).waitFor();
  await setOnline(page, false);
  await page.waitForTimeout(DRAWING_MS);
  await capture('map-offline');
  await page.mouse.move(150, 200);
  await page.mouse.down();
  await page.mouse.move(30, 260, { steps: 4 });
  await page.mouse.up();
  await app.pressButton('Zoom in');
  await page.waitForTimeout(DRAWING_MS);
  await capture('map-zoomed');
});

test('map on a fresh install', async ({ app, page, capture }) => {
  await app.open('empty');
  await app.openTab('Map');
  await page.waitForTimeout(DRAWING_MS);
  await capture('map-no-locator');
  await lookUpCall({ app, page }, 'JA1XEE');
  await capture('map-no-account');
  await app.pressButton(/^Sign in to QRZ/);
  await app.fillFields({ 'User name': 'operator', Password: 'wrong' });
  await app.pressButton('Sign in');
  await page.getByRole('alert').waitFor();
  await capture('lookup-account');
});
