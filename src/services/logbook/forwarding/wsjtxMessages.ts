import { strToU8 } from 'fflate';
import { formatAdifHeader, formatAdifRecord } from '../adif/formatAdif';
import { APP_NAME, APP_VERSION } from '../appIdentity';
import type { Qso } from '../Qso';
import { getModeName } from '../qsoModes';
import { DAY_MS, getUtcDayStart } from '../utcTime';

// WSJT-X's UDP protocol: big-endian values in the layout of Qt's QDataStream.

const MAGIC_NUMBER = 0xadbccbda;
const SCHEMA_VERSION = 2;
const MESSAGE_TYPES = { heartbeat: 0, qsoLogged: 5, loggedAdif: 12 };
const JULIAN_DAY_OF_EPOCH = 2_440_588;
const UTC_TIME_SPEC = 1;

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function encodeUint64(value: number): number[] {
  return [...encodeUint32(Math.floor(value / 2 ** 32)), ...encodeUint32(value)];
}

function encodeString(text = ''): number[] {
  const bytes = strToU8(text);
  return [...encodeUint32(bytes.length), ...bytes];
}

function encodeDateTime(epochMs: number): number[] {
  const dayStartMs = getUtcDayStart(epochMs);
  return [
    ...encodeUint64(dayStartMs / DAY_MS + JULIAN_DAY_OF_EPOCH),
    ...encodeUint32(epochMs - dayStartMs),
    UTC_TIME_SPEC,
  ];
}

function encodeMessage(type: keyof typeof MESSAGE_TYPES, fields: number[][]): Uint8Array {
  const header = [MAGIC_NUMBER, SCHEMA_VERSION, MESSAGE_TYPES[type]].map(encodeUint32);
  return Uint8Array.from([...header, encodeString(APP_NAME), ...fields].flat());
}

/** Like WSJT-X, it describes the QSO twice, because each logger listens to only one of the forms. */
export function encodeWsjtxDatagrams(qso: Qso): Uint8Array[] {
  const { TX_PWR, OPERATOR, STX_STRING, SRX_STRING, PROP_MODE } = qso.extraFields;
  return [
    encodeMessage('heartbeat', [
      encodeUint32(SCHEMA_VERSION),
      encodeString(APP_VERSION),
      encodeString(),
    ]),
    encodeMessage('qsoLogged', [
      encodeDateTime(qso.endAt),
      ...[qso.call, qso.grid].map(encodeString),
      encodeUint64(qso.freqHz ?? 0),
      ...[getModeName(qso), qso.rstSent, qso.rstRcvd, TX_PWR, qso.comment, qso.name].map(
        encodeString,
      ),
      encodeDateTime(qso.startAt),
      ...[OPERATOR, qso.stationCallsign, qso.stationLocator].map(encodeString),
      ...[STX_STRING, SRX_STRING, PROP_MODE].map(encodeString),
    ]),
    encodeMessage('loggedAdif', [
      encodeString(formatAdifHeader(qso.endAt) + formatAdifRecord(qso)),
    ]),
  ];
}
