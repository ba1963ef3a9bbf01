import { VirtualClock } from '../../../dev/simulation/VirtualClock';
import { CommandQueue } from '../../../src/services/civ/CommandQueue';

const OK = Uint8Array.of(0xfb);
const REFUSED = Uint8Array.of(0xfa);

/** Returns a queue in which command 1 is outstanding. */
function createBusyQueue() {
  const clock = new VirtualClock();
  const sent = [];
  const queue = new CommandQueue(clock, ({ body }) => sent.push(body[0]));
  const write = (code, options) => queue.enqueue({ body: [code], isRead: false, ...options });
  const acknowledgeAll = () => [1, 2, 3, 4, 5].forEach(() => queue.handleReply(OK));
  return { clock, sent, queue, write, acknowledgeAll, firstResult: write(1) };
}

it('holds a command until the previous one is answered', () => {
  const { write, sent } = createBusyQueue();

  write(2);

  expect(sent).toEqual([1]);
});

it('sends a release without waiting for the outstanding command', () => {
  const { write, sent } = createBusyQueue();
  write(2);

  write(3, { role: 'release' });

  expect(sent).toEqual([1, 3]);
});

it('never sends a queued key command after a release', () => {
  const { write, sent, acknowledgeAll } = createBusyQueue();
  write(2, { role: 'key' });
  write(3, { role: 'release' });

  acknowledgeAll();

  expect(sent).toEqual([1, 3]);
});

it('sends only the newest value of one replacement key', () => {
  const { write, sent, acknowledgeAll } = createBusyQueue();
  [2, 3, 4].forEach((code) => write(code, { replacementKey: 'frequency' }));

  acknowledgeAll();

  expect(sent).toEqual([1, 4]);
});

it('keeps a value that a later command without a key depends on', () => {
  const { write, sent, acknowledgeAll } = createBusyQueue();
  write(2, { replacementKey: 'frequency' });
  write(3, { role: 'key' });
  write(4, { replacementKey: 'frequency' });

  acknowledgeAll();

  expect(sent).toEqual([1, 2, 3, 4]);
});

it('sends nothing between a selection, its command and the restoring write', () => {
  const { write, sent, acknowledgeAll } = createBusyQueue();
  write(3, { selection: { selectBody: [2], restoreBody: [4] } });
  write(5);

  acknowledgeAll();

  expect(sent).toEqual([1, 2, 3, 4, 5]);
});

it('omits a command whose selection is refused', () => {
  const { write, sent, queue } = createBusyQueue();
  write(3, { selection: { selectBody: [2], restoreBody: [4] } });
  queue.handleReply(OK);

  queue.handleReply(Uint8Array.of(0xfa));

  expect(sent).toEqual([1, 2, 4]);
});

it.each([
  ['frequency', [1, 2, 3]],
  ['mode', [1, 2]],
])(
  'after 50 ms without a reply to a frequency, a %s leaves the commands %j sent',
  async (replacementKey, expected) => {
    const { clock, queue, write, sent } = createBusyQueue();
    write(2, { replacementKey: 'frequency' });
    queue.handleReply(OK);
    write(3, { replacementKey });

    await clock.advanceTimeMs(50);

    expect(sent).toEqual(expected);
  },
);

it('sends a command before a poll that was queued earlier', () => {
  const { write, sent, acknowledgeAll } = createBusyQueue();
  write(2, { isPoll: true });
  write(3);

  acknowledgeAll();

  expect(sent).toEqual([1, 3, 2]);
});

it('reports a timeout for an unanswered command', async () => {
  const { clock, firstResult } = createBusyQueue();

  expect(await clock.waitForPromise(firstResult)).toEqual({ status: 'timeout' });
});

describe('after a timeout', () => {
  const IDENTITY_REPLY = Uint8Array.of(0x19, 0x00, 0xa4);

  async function createTimedOutQueue() {
    const busyQueue = createBusyQueue();
    const nextResult = busyQueue.write(2);
    await busyQueue.clock.waitForPromise(busyQueue.firstResult);
    return { ...busyQueue, nextResult };
  }

  it.each([
    ['OK', OK, REFUSED, 'refused'],
    ['refusal', REFUSED, OK, 'ok'],
  ])(
    'does not attribute a late %s to the next command',
    async (_name, lateReply, reply, expected) => {
      const { queue, nextResult } = await createTimedOutQueue();

      [lateReply, IDENTITY_REPLY, reply].forEach((body) => queue.handleReply(body));

      expect((await nextResult).status).toBe(expected);
    },
  );

  it('sends only an identity read while the radio stays silent', async () => {
    const { clock, nextResult, sent } = await createTimedOutQueue();

    await clock.waitForPromise(nextResult);

    expect(sent).toEqual([1, 0x19]);
  });

  it('still sends a release at once', async () => {
    const { sent, write } = await createTimedOutQueue();

    write(3, { role: 'release' });

    expect(sent).toEqual([1, 0x19, 3]);
  });
});
