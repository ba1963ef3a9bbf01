import type { Clock } from '../platform/Clock';
import { type HttpClient, HttpError } from '../platform/HttpClient';

export function createDeviceHttp(clock: Clock): HttpClient {
  return {
    async sendRequest({ url, timeoutMs, ...init }) {
      const controller = new AbortController();
      const cancelTimeout = clock.setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await fetch(url, { ...init, signal: controller.signal });
        return { status: response.status, text: await response.text() };
      } catch {
        // The cause is dropped: a native error can quote the URL with its credentials.
        throw new HttpError(
          controller.signal.aborted ? 'timeout' : 'unreachable',
          `No response from ${new URL(url).host}`,
        );
      } finally {
        cancelTimeout();
      }
    },
  };
}
