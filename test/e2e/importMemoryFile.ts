/** Presses "Import CSV file" and picks a file with text. */
export async function importMemoryFile(app, name, text) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Import CSV file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
