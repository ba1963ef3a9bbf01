const DAY_MS = 86_400_000;

/** Returns the text of an ADIF file with a record for each element of overrides. */
export function createAdifText(overrides) {
  return overrides
    .map(({ ageDays = 1, ...override }, index) => {
      const date = new Date(Date.now() - ageDays * DAY_MS)
        .toISOString()
        .slice(0, 10)
        .replaceAll('-', '');
      const fields = {
        CALL: `K${index}XA`,
        QSO_DATE: date,
        TIME_ON: '1200',
        BAND: '20m',
        MODE: 'CW',
        ...override,
      };
      return Object.entries(fields)
        .map(([name, value]) => `<${name}:${value.length}>${value} `)
        .join('');
    })
    .map((fieldsText) => `${fieldsText}<EOR>\n`)
    .join('');
}

export async function chooseFile(app, buttonName, name, content) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Opens a fresh install and imports a file into its empty log. */
export async function openAndImport(app, content) {
  await app.open('empty');
  await app.openTab('Log');
  await chooseFile(app, 'Import ADIF file', 'field-day.adi', content);
}

export async function openSampleLog(app) {
  await app.open();
  await app.openTab('Log');
}

export async function chooseFromMenu(app, name) {
  await app.pressButton('Logbook menu');
  await app.pressButton(name);
}

/** pattern is matched against what a screen reader says for a row. */
export function getRows({ page }, pattern = /./) {
  return page.getByLabel(/, LoTW .*, QRZ /).and(page.getByLabel(pattern));
}
