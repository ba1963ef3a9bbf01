import type { QsoRecord } from '../../src/services/logbook/Qso';
import { findBandName } from '../../src/services/logbook/qsoBands';
import { getDefaultReport, resolveMode } from '../../src/services/logbook/qsoModes';
import { SeededRandom } from '../simulation/SeededRandom';

/** Each is a prefix, a locator, a name and, where there is one, a state. */
const STATIONS = [
  'K1 FN42 Alex MA',
  'W7 CN85 Dana OR',
  'N4 EM73 Walt GA',
  'W5 EM12 Rosa TX',
  'K9 EN52 Glenn IL',
  'VE3 FN03 Claire ON',
  'SM5 JO89 Lars',
  'G4 IO91 Colin',
  'EA3 JN11 Jordi',
  'EA8 IL18 Inés',
  'JA1 PM95 Hiro',
  'DL2 JO31 Jörg',
  'F5 JN18 Luc',
  'I2 JN45 Paolo',
  'OH2 KP20 Aino',
  'SP9 JO90 Marek',
  'OK1 JO70 Pavel',
  'PY2 GG66 João',
].map((station) => station.split(' '));

const FREQUENCIES_KHZ: Record<string, number[]> = {
  FT8: [3_573, 7_074, 10_136, 14_074, 14_074, 18_100, 21_074, 28_074, 50_313],
  FT4: [7_047.5, 14_080, 18_104, 21_140],
  CW: [1_822, 3_535, 7_022, 14_028, 21_031, 24_901],
  SSB: [3_745, 7_142, 14_225, 21_295, 28_480],
  RTTY: [7_043, 14_085],
  PSK31: [3_580, 14_070],
};
const MODE_NAMES = ['FT8', 'FT8', 'FT8', 'CW', 'SSB', ...Object.keys(FREQUENCIES_KHZ)];
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const COMMENTS = ['100 W and a dipole', 'Long path', 'Field day', 'QSL via bureau'];

/** Returns an invented QSO, the same one for the same index. */
export function createSampleQso(index: number, startAt: number): QsoRecord {
  const random = new SeededRandom(index);
  const pickItem = <TItem>(items: TItem[]): TItem =>
    items[Math.floor(random.getFraction() * items.length)];
  const [prefix, grid, name, state] = pickItem(STATIONS);
  const modeName = pickItem(MODE_NAMES);
  const isAutomatic = modeName.startsWith('FT');
  const freqHz =
    pickItem(FREQUENCIES_KHZ[modeName]) * 1000 + 10 * Math.floor(random.getFraction() * 250);
  const pickReport = (): string =>
    isAutomatic
      ? pickItem(['-18', '-14', '-12', '-09', '-03', '+02'])
      : getDefaultReport(modeName).replace('9', pickItem([...'9975']));
  return {
    call: `${prefix}X${pickItem(LETTERS)}${pickItem(LETTERS)}`,
    startAt,
    endAt: startAt + 75_000,
    freqHz,
    band: findBandName(freqHz) ?? '',
    ...resolveMode(modeName),
    rstSent: pickReport(),
    rstRcvd: pickReport(),
    name: isAutomatic ? undefined : name,
    grid,
    state,
    comment: random.getFraction() < 0.2 ? pickItem(COMMENTS) : undefined,
    stationCallsign: 'DL1XYZ',
    stationLocator: 'JO62',
    confirmUploadStatus: 'accepted',
    dbLogUploadStatus: 'accepted',
    udpForwarded: false,
    extraFields: { TX_PWR: pickItem(['5', '50', '100']), QSL_RCVD: pickItem(['Y', 'N']) },
  };
}
