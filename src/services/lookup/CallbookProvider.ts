import { XMLParser } from 'fast-xml-parser';
import type { HttpClient, HttpRequest } from '../platform/HttpClient';
import type { Callbook, XmlFields } from './callbooks';
import { LookupError, type LookupProvider, type StationDetails } from './LookupProvider';

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_REPLY_LENGTH = 32_768;
const NOT_FOUND_PATTERN = /not found/i;

export interface CallbookLogin {
  username: string;
  password: string;
}

interface Reply {
  sessionKey?: string;
  error: string;
  result?: XmlFields;
}

function createRequest({ method, url }: Callbook, parameters: Record<string, string>): HttpRequest {
  const query = new URLSearchParams(parameters).toString();
  if (method === 'GET') return { method, url: `${url}?${query}`, timeoutMs: REQUEST_TIMEOUT_MS };
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  return { method, url, headers, body: query, timeoutMs: REQUEST_TIMEOUT_MS };
}

function readFields(element: object | undefined): XmlFields {
  const entries = Object.entries(element ?? {});
  return Object.fromEntries(entries.filter(([, value]) => typeof value === 'string' && value));
}

/** Throws when text is not a document of the callbook. */
function parseReply({ tagNames }: Callbook, text: string): Reply {
  if (text.length > MAX_REPLY_LENGTH)
    throw new RangeError(`The reply has ${text.length} characters`);
  const parser = new XMLParser({ parseTagValue: false, htmlEntities: true });
  const root: Record<string, object | undefined> | undefined = parser.parse(text)[tagNames.root];
  if (!root) throw new SyntaxError(`The reply has no ${tagNames.root} element`);
  const session = readFields(root[tagNames.session]);
  return {
    sessionKey: session[tagNames.sessionKey],
    error: session[tagNames.error] ?? '',
    result: root[tagNames.result] && readFields(root[tagNames.result]),
  };
}

/** Looks calls up in one callbook with one account. */
export class CallbookProvider implements LookupProvider {
  private sessionKey?: string;
  /** QRZ blocks an account for a day after repeated refusals. */
  private refusal?: LookupError;

  constructor(
    private readonly http: HttpClient,
    private readonly callbook: Callbook,
    private readonly login: CallbookLogin,
  ) {}

  /** Resolves to the session key. Rejects with LookupError. A refused login is not sent again. */
  async startSession(): Promise<string> {
    if (this.refusal) throw this.refusal;
    const { username, password } = this.login;
    const reply = await this.fetchReply(this.callbook.getLoginParameters(username, password));
    this.sessionKey = reply.sessionKey;
    if (reply.sessionKey) return reply.sessionKey;
    if (this.callbook.refusalPattern.test(reply.error)) {
      this.refusal = new LookupError('refused', `${this.callbook.url} refused the login`);
    }
    throw (
      this.refusal ?? new LookupError('unavailable', `${this.callbook.url} gave no session key`)
    );
  }

  async lookup(call: string): Promise<StationDetails | undefined> {
    const fetchCall = (sessionKey: string): Promise<Reply> =>
      this.fetchReply(this.callbook.getQueryParameters(sessionKey, call));
    const isAnswer = ({ result, error }: Reply): boolean =>
      Boolean(result) || NOT_FOUND_PATTERN.test(error);

    let reply = this.sessionKey ? await fetchCall(this.sessionKey) : undefined;
    // A session can expire at any time, and the callbooks word that in several ways.
    if (!reply || !isAnswer(reply)) reply = await fetchCall(await this.startSession());
    if (!isAnswer(reply)) {
      throw new LookupError('unavailable', `${this.callbook.url} gave no result for call ${call}`);
    }
    return reply.result ? this.callbook.readDetails(reply.result) : undefined;
  }

  private async fetchReply(parameters: Record<string, string>): Promise<Reply> {
    try {
      const { text } = await this.http.sendRequest(createRequest(this.callbook, parameters));
      return parseReply(this.callbook, text);
    } catch (cause) {
      throw new LookupError('unavailable', `No valid reply from ${this.callbook.url}`, { cause });
    }
  }
}
