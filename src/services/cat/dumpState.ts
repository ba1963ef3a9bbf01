import type { FrequencyRange } from '../common/numbers';
import { getRatedPowerWatts } from '../radio/models';
import type { RadioMode } from '../radio/radioModes';
import { MAX_RIT_OFFSET_HZ } from '../radio/RadioState';
import type { CatRadio } from './CatRadio';
import { getHamlibModes, type HamlibMode } from './hamlibModes';
import { FUNCTIONS, getAvailableSettings, LEVELS } from './rigctlLevels';

/** The protocol version, Hamlib's model number of "NET rigctl", and an obsolete ITU region. */
const HEADER = ['1', '2', '0'];
const RANGE_TERMINATOR = '0 0 0 0 0 0 0';
const PAIR_TERMINATOR = '0 0';
/** VFO A and B, on antenna 1. */
const VFO_AND_ANTENNA_MASKS = '0x3 0x1';

/** The factory widths of the filters, with the normal one first. */
const FILTERS: readonly { modeNames: readonly RadioMode[]; widthsHz: readonly number[] }[] = [
  { modeNames: ['LSB', 'USB'], widthsHz: [2_400, 1_800, 3_000] },
  { modeNames: ['CW', 'CW-R', 'PSK', 'PSK-R'], widthsHz: [500, 250, 1_200] },
  { modeNames: ['RTTY', 'RTTY-R'], widthsHz: [500, 250, 2_400] },
  { modeNames: ['AM', 'S-AM(D)', 'S-AM(L)', 'S-AM(U)'], widthsHz: [6_000, 3_000, 9_000] },
  { modeNames: ['FM'], widthsHz: [10_000, 7_000, 15_000] },
  { modeNames: ['WFM'], widthsHz: [200_000] },
];

const CAPABILITIES = [
  // Copy and exchange.
  'vfo_ops=0x3',
  // Frequency, mode and PTT address a VFO, so that Hamlib never switches the receiver for them.
  'targetable_vfo=0x83',
  'has_set_vfo=1',
  'has_get_vfo=1',
  'has_set_freq=1',
  'has_get_freq=1',
  'has_set_conf=0',
  'has_get_conf=0',
  'has_power2mW=0',
  'has_mW2power=0',
];

/** Adds powers of two, because bitwise operators stop at 32 bits. */
function formatMask(items: readonly { bitIndex: number }[]): string {
  const bits = new Set(items.map(({ bitIndex }) => 2 ** bitIndex));
  return `0x${[...bits].reduce((mask, bit) => mask + bit, 0).toString(16)}`;
}

function formatRange(
  { lowerHz, upperHz }: FrequencyRange,
  modes: readonly HamlibMode[],
  ratedWatts?: number,
): string {
  const milliwattRange =
    ratedWatts === undefined ? '-1 -1' : `${10 * ratedWatts} ${1_000 * ratedWatts}`;
  return `${lowerHz.toFixed(6)} ${upperHz.toFixed(6)} ${formatMask(modes)} ${milliwattRange} ${VFO_AND_ANTENNA_MASKS}`;
}

function formatFilters(modes: readonly HamlibMode[]): string[] {
  return FILTERS.flatMap(({ modeNames, widthsHz }) => {
    const filterModes = modes.filter(({ name }) => modeNames.includes(name));
    return filterModes.length === 0
      ? []
      : widthsHz.map((widthHz) => `${formatMask(filterModes)} ${widthHz}`);
  });
}

/** Returns the lines that describe the connected model to Hamlib. */
export function dumpState(radio: CatRadio): string[] {
  const model = radio.getModel();
  const modes = getHamlibModes(model);
  const transmitModes = modes.filter(({ name }) => name !== 'WFM');
  const fixedLines = [
    ...HEADER,
    ...model.coverage.map((range) => formatRange(range, modes)),
    RANGE_TERMINATOR,
    ...radio
      .getTransmitRanges()
      .map((range) => formatRange(range, transmitModes, getRatedPowerWatts(model, range.lowerHz))),
    RANGE_TERMINATOR,
    // The tuning step in hertz.
    `${formatMask(modes)} 1`,
    PAIR_TERMINATOR,
    ...formatFilters(modes),
    PAIR_TERMINATOR,
    String(radio.hasParameter('isRitOn') ? MAX_RIT_OFFSET_HZ : 0),
    String(radio.hasParameter('isXitOn') ? MAX_RIT_OFFSET_HZ : 0),
    // No IF shift, announcements, preamplifier steps or attenuator steps.
    ...['0', '0', '', ''],
    formatMask(getAvailableSettings(radio, FUNCTIONS, 'read')),
    formatMask(getAvailableSettings(radio, FUNCTIONS, 'write')),
    formatMask(getAvailableSettings(radio, LEVELS, 'read')),
    formatMask(getAvailableSettings(radio, LEVELS, 'write')),
    // No parameters to read or write.
    ...['0x0', '0x0'],
  ];
  // A client that does not ask about VFO mode predates the rest, and reads a fixed number of lines.
  if (!radio.hasCheckedVfoMode) return fixedLines;
  return [...fixedLines, `ptt_type=${model.transmitter ? '0x1' : '0x0'}`, ...CAPABILITIES, 'done'];
}
