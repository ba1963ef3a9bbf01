import { modulateCw } from '../../src/services/modes/cw/modulateCw';
import { modulatePsk } from '../../src/services/modes/psk/modulatePsk';
import { modulateRtty } from '../../src/services/modes/rtty/modulateRtty';
import { DEFAULT_RTTY_FORMAT, type RttyFormat } from '../../src/services/modes/rtty/rttyFormat';
import type { TextMode, Waveform } from '../../src/services/modes/text/modem';

interface SignalSettings extends Partial<RttyFormat> {
  mode: TextMode;
  frequencyHz: number;
  speedWpm?: number;
  isLowerSideband?: boolean;
}

export function modulateText(
  text: string,
  { mode, speedWpm = 20, ...signal }: SignalSettings,
): Waveform {
  if (mode === 'CW') return modulateCw(text, { ...signal, speedWpm });
  if (mode === 'RTTY') return modulateRtty(text, { ...DEFAULT_RTTY_FORMAT, ...signal });
  return modulatePsk(text, { ...signal, mode });
}
