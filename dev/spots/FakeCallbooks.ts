import type { HttpRequest, HttpResponse } from '../../src/services/platform/HttpClient';
import type { MemoryInternet } from '../simulation/MemoryInternet';
import { SAMPLE_STATIONS, type SampleStation } from './sampleStations';

export const FAKE_CALLBOOK_LOGIN = { username: 'operator', password: 'preview' };

function formatElement(name: string, fields: Record<string, string | undefined>): string {
  const children = Object.entries(fields).map(([tagName, text]) =>
    text ? `<${tagName}>${text.replaceAll('&', '&amp;')}</${tagName}>` : '',
  );
  return `<${name}>${children.join('')}</${name}>`;
}

function findStation(parameters: URLSearchParams): SampleStation | undefined {
  return SAMPLE_STATIONS.find(({ call }) => call === parameters.get('callsign'));
}

/** Answers in memory for the XML interfaces of QRZ and HamQTH, with the sample stations. */
export class FakeCallbooks {
  loginCount = 0;
  isLoginRefused = false;
  isUnresponsive = false;
  private readonly sessionKeys = new Set<string | null>();

  constructor(internet: MemoryInternet) {
    internet.httpHandlers.set('xmldata.qrz.com', (request) =>
      this.createResponse('QRZDatabase', this.answerQrz(request)),
    );
    internet.httpHandlers.set('www.hamqth.com', (request) =>
      this.createResponse('HamQTH', this.answerHamQth(request)),
    );
  }

  expireSessions(): void {
    this.sessionKeys.clear();
  }

  private createResponse(rootName: string, content: string): HttpResponse | undefined {
    const text = `<?xml version="1.0"?>\n<${rootName} version="1.0">${content}</${rootName}>`;
    return this.isUnresponsive ? undefined : { status: 200, text };
  }

  private startSession(username: string | null, password: string | null): string | undefined {
    const sessionKey = `session${++this.loginCount}`;
    const isCorrect =
      username === FAKE_CALLBOOK_LOGIN.username && password === FAKE_CALLBOOK_LOGIN.password;
    if (!isCorrect || this.isLoginRefused) return undefined;
    this.sessionKeys.add(sessionKey);
    return sessionKey;
  }

  private answerQrz({ body }: HttpRequest): string {
    const parameters = new URLSearchParams(String(body));
    if (parameters.has('username')) {
      const key = this.startSession(parameters.get('username'), parameters.get('password'));
      return formatElement(
        'Session',
        key ? { Key: key } : { Error: 'Username/password incorrect' },
      );
    }
    const key = parameters.get('s') ?? '';
    if (!this.sessionKeys.has(key)) return formatElement('Session', { Error: 'Session Timeout' });
    const station = findStation(parameters);
    if (!station) {
      return formatElement('Session', {
        Key: key,
        Error: `Not found: ${parameters.get('callsign')}`,
      });
    }
    const { call, name, state, country, grid } = station;
    return (
      formatElement('Callsign', { call, fname: name, state, land: country, grid, geoloc: 'grid' }) +
      formatElement('Session', { Key: key })
    );
  }

  private answerHamQth({ url }: HttpRequest): string {
    const parameters = new URL(url).searchParams;
    const formatError = (error: string): string => formatElement('session', { error });
    if (parameters.has('u')) {
      const key = this.startSession(parameters.get('u'), parameters.get('p'));
      if (!key) return formatError('Wrong user name or password');
      return formatElement('session', { session_id: key });
    }
    if (!this.sessionKeys.has(parameters.get('id'))) {
      return formatError('Session does not exist or expired');
    }
    const station = findStation(parameters);
    if (!station) return formatError('Callsign not found');
    const { call, name, state, country, grid } = station;
    return formatElement('search', { callsign: call, nick: name, us_state: state, country, grid });
  }
}
