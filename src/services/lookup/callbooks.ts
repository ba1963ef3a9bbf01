import type { HttpRequest } from '../platform/HttpClient';
import type { StationDetails } from './LookupProvider';

export const CALLBOOK_NAMES = ['QRZ', 'HamQTH'] as const;
export type CallbookName = (typeof CALLBOOK_NAMES)[number];

/** The text of an element's children, by tag name. */
export type XmlFields = Partial<Record<string, string>>;

/** An XML callbook, in which a login gives a session key for the queries. */
export interface Callbook {
  url: string;
  method: HttpRequest['method'];
  tagNames: Record<'root' | 'session' | 'sessionKey' | 'error' | 'result', string>;
  /** Matches the error of a login that must not be repeated. */
  refusalPattern: RegExp;
  getLoginParameters(username: string, password: string): Record<string, string>;
  getQueryParameters(sessionKey: string, call: string): Record<string, string>;
  readDetails(fields: XmlFields): StationDetails;
}

const PROGRAM_NAME = 'Fardial';

function readPosition(latitude?: string, longitude?: string): Pick<StationDetails, 'lat' | 'lon'> {
  const lat = Number(latitude);
  const lon = Number(longitude);
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return isValid ? { lat, lon } : {};
}

export const CALLBOOKS: Record<CallbookName, Callbook> = {
  QRZ: {
    url: 'https://xmldata.qrz.com/xml/current/',
    method: 'POST',
    tagNames: {
      root: 'QRZDatabase',
      session: 'Session',
      sessionKey: 'Key',
      error: 'Error',
      result: 'Callsign',
    },
    refusalPattern: /password incorrect|connection refused/i,
    getLoginParameters: (username, password) => ({ username, password, agent: PROGRAM_NAME }),
    getQueryParameters: (sessionKey, call) => ({ s: sessionKey, callsign: call }),
    readDetails: ({ fname, name, state, land, country, grid, lat, lon, geoloc }) => ({
      name: [fname, name].filter(Boolean).join(' ') || undefined,
      state,
      // "country" is that of the mailing address.
      country: land ?? country,
      // With geoloc "dxcc", the position is only the centre of the country.
      ...(geoloc !== 'dxcc' && { grid, ...readPosition(lat, lon) }),
    }),
  },
  HamQTH: {
    url: 'https://www.hamqth.com/xml.php',
    method: 'GET',
    tagNames: {
      root: 'HamQTH',
      session: 'session',
      sessionKey: 'session_id',
      error: 'error',
      result: 'search',
    },
    refusalPattern: /wrong user name or password/i,
    getLoginParameters: (username, password) => ({ u: username, p: password }),
    getQueryParameters: (sessionKey, call) => ({
      id: sessionKey,
      callsign: call,
      prg: PROGRAM_NAME,
    }),
    readDetails: (fields) => ({
      name: fields.adr_name ?? fields.nick,
      state: fields.us_state,
      country: fields.country,
      grid: fields.grid,
      ...readPosition(fields.latitude, fields.longitude),
    }),
  },
};
