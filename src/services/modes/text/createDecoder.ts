import { CwDecoder } from '../cw/CwDecoder';
import { PskDecoder } from '../psk/PskDecoder';
import { RttyDecoder } from '../rtty/RttyDecoder';
import { DEFAULT_RTTY_FORMAT, type RttyFormat } from '../rtty/rttyFormat';
import type { Decoder, DecoderOptions, TextMode } from './modem';

/** A mode ignores the settings of the others. */
export interface DecoderSettings extends Partial<RttyFormat> {
  mode: TextMode;
  frequencyHz: number;
  hasAfc?: boolean;
  searchHalfWidthHz?: number;
}

export function createDecoder({ mode, ...settings }: DecoderSettings & DecoderOptions): Decoder {
  const options = { ...DEFAULT_RTTY_FORMAT, hasAfc: true, ...settings };
  if (mode === 'CW') return new CwDecoder(options);
  return mode === 'RTTY' ? new RttyDecoder(options) : new PskDecoder({ ...options, mode });
}
