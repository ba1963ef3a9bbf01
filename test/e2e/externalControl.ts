/** Connects a stand-in program to the CAT server. */
export function connectCatClient(page, host = '192.0.2.50') {
  return page.evaluate(async (localHost) => {
    const tcp = window.preview.platform.internet.createTcpHost(localHost);
    window.catSocket = await tcp.connect({ host: '192.0.2.2', port: 4532 });
  }, host);
}

export function sendMidiBytes(page, bytes) {
  return page.evaluate((values) => window.preview.platform.midi.sendBytes(values), bytes);
}

export async function switchCatServerOn(app) {
  await app.openTab('Settings');
  await app.pressButton(/^CAT server/);
  await app.page.getByRole('switch', { name: 'CAT server' }).click();
}

export async function openMidiScreen(app) {
  await app.openTab('Settings');
  await app.pressButton(/^MIDI controller/);
}

/** Opens Learn for an action, and moves a control that sends bytes. */
export async function learnControl(app, actionLabel, bytes) {
  await app.pressButton(new RegExp(`^${actionLabel}:`));
  await app.page.getByRole('dialog', { name: actionLabel }).waitFor();
  await sendMidiBytes(app.page, bytes);
}
