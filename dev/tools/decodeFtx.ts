import { FTX_MODES } from '../../src/services/modes/ftx/ftxModes';
import { readWavFile } from '../node/wav';
import { decodeFtxSlot } from '../radio/band/decodeFtxSlot';

/** Prints a JSON line for each decode. Each file is one slot, decoded without the others. */
export async function decodeFtx(filePaths: string[], modeName: string): Promise<void> {
  if (filePaths.length === 0) throw new Error(`Usage: decode ${modeName} FILE.wav...`);
  const mode = modeName === 'ft4' ? FTX_MODES.FT4 : FTX_MODES.FT8;
  for (const filePath of filePaths) {
    for (const { message, snrDb, timeOffsetSeconds, frequencyHz } of decodeFtxSlot(
      mode,
      readWavFile(filePath),
    )) {
      console.log(JSON.stringify({ filePath, message, snrDb, timeOffsetSeconds, frequencyHz }));
    }
  }
}
