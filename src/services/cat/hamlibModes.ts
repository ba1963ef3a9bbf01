import type { RadioModel } from '../radio/models';
import type { ModeSetting, RadioMode } from '../radio/radioModes';

export interface HamlibMode {
  /** The first is reported; all are accepted. */
  wireNames: readonly string[];
  /** The position in Hamlib's 64-bit mode mask. */
  bitIndex: number;
  name: RadioMode;
  isData?: boolean;
}

const HAMLIB_MODES: readonly HamlibMode[] = [
  { wireNames: ['AM'], bitIndex: 0, name: 'AM' },
  { wireNames: ['CW'], bitIndex: 1, name: 'CW' },
  { wireNames: ['USB'], bitIndex: 2, name: 'USB' },
  { wireNames: ['LSB'], bitIndex: 3, name: 'LSB' },
  { wireNames: ['RTTY'], bitIndex: 4, name: 'RTTY' },
  { wireNames: ['FM'], bitIndex: 5, name: 'FM' },
  { wireNames: ['WFM'], bitIndex: 6, name: 'WFM' },
  { wireNames: ['CWR', 'CW-R'], bitIndex: 7, name: 'CW-R' },
  { wireNames: ['RTTYR', 'RTTY-R'], bitIndex: 8, name: 'RTTY-R' },
  { wireNames: ['PKTLSB', 'LSB-D'], bitIndex: 10, name: 'LSB', isData: true },
  { wireNames: ['PKTUSB', 'USB-D'], bitIndex: 11, name: 'USB', isData: true },
  { wireNames: ['FM-D', 'PKTFM'], bitIndex: 12, name: 'FM', isData: true },
  { wireNames: ['SAM'], bitIndex: 16, name: 'S-AM(D)' },
  { wireNames: ['SAL'], bitIndex: 17, name: 'S-AM(L)' },
  { wireNames: ['SAH'], bitIndex: 18, name: 'S-AM(U)' },
  { wireNames: ['AM-D', 'PKTAM'], bitIndex: 22, name: 'AM', isData: true },
  { wireNames: ['P25'], bitIndex: 23, name: 'P25' },
  { wireNames: ['D-STAR'], bitIndex: 24, name: 'DV' },
  { wireNames: ['D-STAR'], bitIndex: 24, name: 'DD' },
  { wireNames: ['DPMR'], bitIndex: 25, name: 'dPMR' },
  { wireNames: ['NXDN-VN'], bitIndex: 26, name: 'NXDN-VN' },
  { wireNames: ['NXDN-N'], bitIndex: 27, name: 'NXDN-N' },
  { wireNames: ['DCR'], bitIndex: 28, name: 'DCR' },
  { wireNames: ['PSK'], bitIndex: 30, name: 'PSK' },
  { wireNames: ['PSKR'], bitIndex: 31, name: 'PSK-R' },
];

export function getHamlibModes(model: RadioModel): HamlibMode[] {
  return HAMLIB_MODES.filter(
    ({ name, isData }) => model.modes.includes(name) && (!isData || model.transmitter),
  );
}

export function formatMode({ name, isData }: ModeSetting): string {
  const candidates = HAMLIB_MODES.filter((mode) => mode.name === name);
  return (candidates.find((mode) => mode.isData === isData) ?? candidates[0]).wireNames[0];
}
