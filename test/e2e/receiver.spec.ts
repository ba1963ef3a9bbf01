import { connectCatClient, openMidiScreen, switchCatServerOn } from './externalControl';
import { expect, test } from './previewTest';

const TABS = ['Controls', 'Digital', 'CW', 'RTTY', 'Fax', 'Memories', 'Log', 'Cluster', 'Map'];
const TRANSMIT_CONTROL_PATTERN =
  /to talk|transmit|PTT|RF power|Tuner|Call CQ|Reply|TX offset|Text to send|Keyer|macro/i;

async function listTransmitControls(page) {
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  return lines.filter(
    (line) => /(button|slider|switch|textbox) "/.test(line) && TRANSMIT_CONTROL_PATTERN.test(line),
  );
}

function requestCatPtt(page) {
  return page.evaluate(async () => {
    window.catSocket.write(new TextEncoder().encode('T 1\n'));
    return new TextDecoder().decode(await new Promise(window.catSocket.onData));
  });
}

test('the IC-R8600 has no transmit control on any tab, over CAT or over MIDI', async ({
  app,
  page,
}) => {
  await app.openConnected('Attic receiver');
  // The Digital tab shows its controls only on a dial frequency.
  await page.evaluate(() => window.preview.services.tuning.tuneTo(14_074_000, 'USB'));

  for (const tab of TABS) {
    await app.openTab(tab);
    await expect(page.getByRole('tab', { name: tab, exact: true, selected: true })).toBeVisible();
    expect(await listTransmitControls(page), tab).toEqual([]);
  }
  await openMidiScreen(app);
  await expect(app.getButton('Volume: Learn')).toBeVisible();
  expect(await listTransmitControls(page), 'MIDI').toEqual([]);
  await app.pressButton('Back');
  await switchCatServerOn(app);
  await expect(page.getByText('Address to type')).toBeVisible();
  await connectCatClient(page);
  await app.pressButton(/^Allow/);
  expect(await requestCatPtt(page)).toMatch(/^RPRT -\d+\n$/);
});
