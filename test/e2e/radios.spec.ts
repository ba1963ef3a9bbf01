import { expect, test } from './previewTest';

const NETWORK_FIELDS = {
  Name: 'Garden',
  Address: '192.0.2.11',
  'User name': 'operator',
  Password: 'fardial-test',
  Callsign: 'DL1XYZ',
};

test('a fresh install is empty, and an added IC-705 appears in the list', async ({ app, page }) => {
  await app.open('empty');
  await expect(page.getByText('No radio yet')).toBeVisible();

  await app.pressButton('Add radio');
  await app.fillFields(NETWORK_FIELDS);
  await app.pressButton('Save radio');

  await expect(app.getButton('Garden, IC-705 · Network, Never connected')).toBeVisible();
});

test('choosing the IC-7300 disables the network option and explains why', async ({ app, page }) => {
  await app.open('empty');
  await app.pressButton('Add radio');

  await app.selectOption('IC-7300');

  await expect(page.getByRole('radio', { name: 'Network' })).toBeDisabled();
  await expect(page.getByText('The IC-7300 has no network interface.')).toBeVisible();
});

test('a wrong password is named on the radio’s card', async ({ app, page }) => {
  await app.open();
  await app.pressButton('Edit Portable');
  await app.fillFields({ Password: 'wrong' });
  await app.pressButton('Save radio');

  await app.pressButton(/^Portable,/);

  await expect(page.getByText('Wrong user name or password')).toBeVisible();
});

test('the last card scrolls into view to say that its password is missing from the phone', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() => window.preview.platform.secureStore.secrets.clear());

  await app.pressButton(/^Attic receiver,/);

  await expect(app.getButton('How to set up your radio')).toBeInViewport({ ratio: 1 });
});

test('the editor asks for a password that is missing from the phone', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => window.preview.platform.secureStore.secrets.clear());
  await app.pressButton(/^Portable,/);
  await app.pressButton('Edit radio');

  await app.pressButton('Save radio');

  await expect(page.getByText('Enter the password.')).toBeVisible();
});

test('a radio is deleted after confirmation', async ({ app, page }) => {
  await app.open();
  await app.pressButton('Edit Portable');
  await app.pressButton('Delete radio');

  await app.pressButton('Delete');

  await expect(page.getByRole('button', { name: /^Edit / })).toHaveCount(4);
});

test('a failed save is reported and keeps what was typed', async ({ app, page }) => {
  await app.open('empty');
  await app.pressButton('Add radio');
  await app.fillFields(NETWORK_FIELDS);
  await page.evaluate(() => (window.preview.platform.keyValueStore.isFull = true));

  await app.pressButton('Save radio');

  await expect(page.getByText('Couldn’t save.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Garden');
});
