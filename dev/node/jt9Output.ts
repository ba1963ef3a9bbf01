import type { FtxDecode } from '../../src/services/modes/ftx/decoder/decoderTypes';
import type { FtxMode } from '../../src/services/modes/ftx/ftxModes';

export type Jt9Decode = Omit<FtxDecode, 'isLowConfidence'>;

/** Returns the arguments that make WSJT-X's decoder work at its deepest setting. */
export function getJt9Arguments(mode: FtxMode, filePath: string): string[] {
  return [mode.name === 'FT8' ? '-8' : '-5', '-d', '3', '-L', '200', '-H', '3000', filePath];
}

export function parseJt9Output(output: string): Jt9Decode[] {
  return output
    .split('\n')
    .filter((line) => /^\d{6}/.test(line))
    .map((line) => ({
      snrDb: Number(line.slice(6, 10)),
      timeOffsetSeconds: Number(line.slice(10, 15)),
      frequencyHz: Number(line.slice(15, 20)),
      message: line.slice(24, 60).trim(),
    }));
}

/** Keys decodes by their text without hashed callsigns, which depend on the order of decoding. */
export function indexByMessage<TDecode extends Jt9Decode>(
  decodes: TDecode[],
): Map<string, TDecode> {
  return new Map(decodes.map((decode) => [decode.message.replace(/<.*?>/g, '<>'), decode]));
}
