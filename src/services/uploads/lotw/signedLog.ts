import { Gzip, strToU8 } from 'fflate';
import { isCallsign } from '../../common/formFields';
import { formatFields } from '../../logbook/adif/formatAdif';
import { APP_NAME, APP_VERSION } from '../../logbook/appIdentity';
import type { AdifFields, QsoRecord } from '../../logbook/Qso';
import { findBandName, QSO_BANDS } from '../../logbook/qsoBands';
import { formatMegahertz } from '../../logbook/qsoValues';
import { formatUtcDate, formatUtcTime } from '../../logbook/utcTime';
import type { Task } from '../../scheduling/TaskRunner';
import type { Certificate } from './certificate';
import { findLotwMode } from './lotwModes';
import type { SignText } from './signature';
import type { StationLocation } from './stationLocation';

/** The layout is tqsllib's, which starts with the calling program. Config is the release of LoTW's lists. */
const SIGNER_IDENTIFIER = `${APP_NAME} V${APP_VERSION} Lib: V${APP_VERSION} Config: V11.34 AllowDupes: false`;
const BANDS_UNKNOWN_TO_LOTW = ['560m', '8m', '5m'];

export interface SigningStation {
  certificate: Certificate;
  location: StationLocation;
  signText: SignText;
}

/** Returns why LoTW cannot take qso, in the operator's words. */
export function findLotwObjection(qso: QsoRecord): string | undefined {
  const { PROP_MODE, SAT_NAME } = qso.extraFields;
  const isKnownBand =
    QSO_BANDS.some(({ name }) => name === qso.band) && !BANDS_UNKNOWN_TO_LOTW.includes(qso.band);
  if (!isCallsign(qso.call)) return 'LoTW doesn’t accept this callsign.';
  if (!isKnownBand) return 'LoTW doesn’t accept this band.';
  if (!findLotwMode(qso)) return `LoTW doesn’t know the mode ${qso.mode}.`;
  if ((PROP_MODE?.toUpperCase() === 'SAT') !== Boolean(SAT_NAME)) {
    return 'A satellite QSO needs both the satellite’s name and the propagation mode SAT.';
  }
  return undefined;
}

/** The signature covers the values in the alphabetical order of their field names. */
function joinSignedValues(fields: Partial<AdifFields>): string {
  return Object.keys(fields)
    .sort()
    .map((name) => fields[name])
    .join('')
    .toUpperCase();
}

function wrapBase64(base64: string): string {
  return base64.replace(/.{1,64}/g, '$&\n');
}

function formatRecord(type: string, fields: Partial<AdifFields>, trailer = ''): string {
  return `${formatFields({ Rec_Type: type, ...fields }, '\n')}${trailer}<eor>\n\n`;
}

function formatPreamble({ certificate, location }: SigningStation): string {
  const der = wrapBase64(certificate.derBase64);
  const station = { CALL: certificate.callsign, DXCC: String(certificate.dxccId), ...location };
  return [
    formatFields({ TQSL_IDENT: SIGNER_IDENTIFIER }, '\n\n'),
    formatRecord('tCERT', { CERT_UID: '1' }, `<CERTIFICATE:${der.length}>${der}`),
    formatRecord('tSTATION', { STATION_UID: '1', CERT_UID: '1', ...station }),
  ].join('');
}

function* signContact(qso: QsoRecord, { location, signText }: SigningStation): Task<string> {
  const { freqHz = 0, extraFields } = qso;
  const receiveBand = extraFields.BAND_RX?.toLowerCase();
  const isReceiveFrequencyValid =
    !receiveBand || findBandName(Number(extraFields.FREQ_RX) * 1e6) === receiveBand;
  const contact = {
    CALL: qso.call,
    BAND: qso.band.toUpperCase(),
    MODE: findLotwMode(qso),
    FREQ: findBandName(freqHz) === qso.band ? formatMegahertz(freqHz) : undefined,
    FREQ_RX: isReceiveFrequencyValid ? extraFields.FREQ_RX : undefined,
    PROP_MODE: extraFields.PROP_MODE?.toUpperCase(),
    SAT_NAME: extraFields.SAT_NAME?.toUpperCase(),
    BAND_RX: receiveBand?.toUpperCase(),
    QSO_DATE: formatUtcDate(qso.startAt),
    QSO_TIME: `${formatUtcTime(qso.startAt)}Z`,
  };
  const signedText = joinSignedValues(location) + joinSignedValues(contact);
  const signature = wrapBase64(yield* signText(signedText));
  const trailer = `<SIGN_LOTW_V2.0:${signature.length}:6>${signature}${formatFields({ SIGNDATA: signedText }, '\n')}`;
  return formatRecord('tCONTACT', { STATION_UID: '1', ...contact }, trailer);
}

/** Returns a .tq8 file in pieces: the gzip of the certificate, the station and each signed QSO. */
export function* createSignedLog(qsos: QsoRecord[], station: SigningStation): Task<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  // Signatures hardly compress, and level 0 keeps every step short.
  const gzip = new Gzip({ level: 0, mtime: 0 }, (chunk) => chunks.push(chunk));
  gzip.push(strToU8(formatPreamble(station)));
  for (const qso of qsos) {
    gzip.push(strToU8(yield* signContact(qso, station)));
  }
  gzip.push(new Uint8Array(), true);
  return chunks;
}
