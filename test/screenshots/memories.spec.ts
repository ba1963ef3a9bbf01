import { importMemoryFile } from '../e2e/importMemoryFile';
import { test } from './screenshotTest';

test('memories', async ({ app, capture }) => {
  await app.openConnected('Portable');
  await app.openTab('Memories');
  await capture('memories');
  await app.pressButton('Edit 10 m repeater');
  await capture('memories-editor');
  await app.pressButton('Back');

  await app.pressButton('Import, export and groups');
  await capture('memories-menu');
  await app.pressButton('Delete all');
  await app.pressButton('Delete');
  await capture('memories-empty');

  await importMemoryFile(app, 'notes.csv', 'Call,Band\nK1ABC,20m');
  await capture('memories-import-error');
  await app.closeSheet();
  await importMemoryFile(
    app,
    'holiday.csv',
    'Location,Name,Frequency,Mode,Duplex\n0,Harbour approach control,156.6,FM,off\n1,Calling,145.5,FM\n2,Hotspot,438.8,DMR',
  );
  await capture('memories-import-summary');
});
