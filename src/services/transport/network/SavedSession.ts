import { z } from 'zod';
import type { SecureStore } from '../../platform/storage';
import type { Endpoint } from '../../platform/UdpSocket';
import {
  ControlSession,
  RENEWAL_INTERVAL_MS,
  type SessionRecord,
  TOKEN_LIFETIME_MS,
} from './ControlSession';
import { HEADER_SIZE } from './packets';
import { IDLE_INTERVAL_MS, type StreamContext } from './PacketStream';

/** More packets than a session can send between two records. */
const SEQUENCE_MARGIN = 1.25 * (RENEWAL_INTERVAL_MS / IDLE_INTERVAL_MS);

const savedSessionSchema = z.object({
  version: z.literal(1),
  expiresAtEpochMs: z.number(),
  stream: z.object({
    localPort: z.int(),
    localId: z.int(),
    remoteId: z.int(),
    nextSequence: z.int(),
  }),
  header: z.object({ innerSequence: z.int(), tokenRequestId: z.int(), token: z.int() }),
  radioIdentity: z.array(z.int()).length(16),
});

export function getSavedSessionKey(profileId: string): string {
  return `radio-session.${profileId}`;
}

/**
 * Remembers the open session of one radio. If the app is killed or cannot log out, the next
 * connection ends that session instead of waiting for its token to expire. Waiting remains the
 * fallback, so every failure here is ignored.
 */
export class SavedSession {
  private readonly key: string;

  constructor(
    private readonly context: StreamContext,
    private readonly secureStore: SecureStore,
    profileId: string,
  ) {
    this.key = getSavedSessionKey(profileId);
  }

  save(record: SessionRecord): void {
    const expiresAtEpochMs = this.context.clock.getEpochMs() + TOKEN_LIFETIME_MS;
    const json = JSON.stringify({ version: 1, expiresAtEpochMs, ...record });
    this.secureStore.setSecret(this.key, json).catch(() => undefined);
  }

  async remove(): Promise<void> {
    await this.secureStore.removeSecret(this.key).catch(() => undefined);
  }

  /** Logs out of the saved session, if the radio at remote may still hold it. */
  async logOut(remote: Endpoint): Promise<void> {
    const record = await this.load().catch(() => undefined);
    if (!record || record.expiresAtEpochMs <= this.context.clock.getEpochMs()) return;

    const session = new ControlSession(this.context);
    const { stream } = session;
    await stream.bind(remote.host, record.stream.localPort).catch(() => stream.bind(remote.host));
    stream.adoptIdentity(record.stream, remote);
    // The radio ignores the numbers that it has seen and waits at a gap, so idles fill the range.
    for (let count = 0; count < SEQUENCE_MARGIN; count++) {
      stream.sendTracked(new Uint8Array(HEADER_SIZE));
    }
    session.adoptLogin(record);
    await session.logOut();
    await Promise.all([stream.close(), this.remove()]);
  }

  private async load(): Promise<z.infer<typeof savedSessionSchema> | undefined> {
    const json = await this.secureStore.getSecret(this.key);
    return json === undefined ? undefined : savedSessionSchema.parse(JSON.parse(json));
  }
}
