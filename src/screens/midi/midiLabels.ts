import CircleDot from 'lucide-react-native/icons/circle-dot';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import type { IconGlyph } from '../../../components';
import type { ControlEncoding } from '../../services/midi/controlEncodings';
import type { MidiActionId } from '../../services/midi/midiActions';
import type { MidiBinding, MidiControl } from '../../services/midi/MidiBinding';

export const ACTION_LABELS: Record<MidiActionId, string> = {
  tune: 'Tuning dial',
  tuningStep: 'Tuning step',
  band: 'Band',
  mode: 'Mode',
  filter: 'Filter',
  swapVfos: 'Swap VFOs',
  rit: 'RIT',
  clearRit: 'Clear RIT',
  volume: 'Volume',
  squelch: 'Squelch',
  rfPower: 'RF power',
  ptt: 'PTT',
  stopTransmit: 'Stop transmitting',
  cwMacro1: 'CW macro 1',
  cwMacro2: 'CW macro 2',
  cwMacro3: 'CW macro 3',
  cwMacro4: 'CW macro 4',
  cwMacro5: 'CW macro 5',
  cwMacro6: 'CW macro 6',
  cwMacro7: 'CW macro 7',
  cwMacro8: 'CW macro 8',
  cwMacro9: 'CW macro 9',
  cwMacro10: 'CW macro 10',
  cwMacro11: 'CW macro 11',
  cwMacro12: 'CW macro 12',
};

export const ACTION_GROUPS: readonly { title: string; actionIds: readonly MidiActionId[] }[] = [
  { title: 'Tuning', actionIds: ['tune', 'tuningStep', 'band', 'swapVfos', 'rit', 'clearRit'] },
  { title: 'Receive', actionIds: ['mode', 'filter', 'volume', 'squelch'] },
  { title: 'Transmit', actionIds: ['ptt', 'rfPower', 'stopTransmit'] },
];

/** An encoder's description gives the values of one step to the right and to the left. */
export const ENCODINGS: Record<
  ControlEncoding,
  { label: string; description: string; icon: IconGlyph }
> = {
  button: { label: 'Button', description: 'One step', icon: CircleDot },
  absolute: { label: 'Fader', description: '0 to 127', icon: SlidersVertical },
  twosComplement: { label: 'Encoder A', description: '1 and 127', icon: RotateCw },
  binaryOffset: { label: 'Encoder B', description: '65 and 63', icon: RotateCw },
  signMagnitude: { label: 'Encoder C', description: '1 and 65', icon: RotateCw },
};

export function formatControl({ type, number }: MidiControl): string {
  return {
    note: `Note ${number}`,
    controlChange: `CC ${number}`,
    programChange: `Program ${number}`,
    pitchBend: 'Pitch bend',
  }[type];
}

export function formatControlSource({ deviceName, channel }: MidiControl): string {
  return `${deviceName} · channel ${channel}`;
}

export function formatBinding({ control, encoding, isReversed }: MidiBinding): string {
  const direction = encoding === 'button' ? 'down' : 'reversed';
  return isReversed ? `${formatControl(control)}, ${direction}` : formatControl(control);
}
