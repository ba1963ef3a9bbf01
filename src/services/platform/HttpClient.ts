import { CodedError } from '../common/CodedError';

export interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  timeoutMs: number;
}

export interface HttpResponse {
  status: number;
  text: string;
}

/** Its message names only the host, because a URL can hold a password. */
export class HttpError extends CodedError<'unreachable' | 'timeout'> {}

export interface HttpClient {
  /** Resolves for any status. Rejects with HttpError. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}
