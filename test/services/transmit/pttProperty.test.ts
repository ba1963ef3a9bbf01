import fc from 'fast-check';
import { NETWORK_PROFILES } from '../../../dev/simulation/MemoryNetwork';
import { createConnectedStation } from '../../../dev/simulation/station';
import { COMMAND } from '../../../src/services/civ/commands';

const SEQUENCE_COUNT = Number(process.env.PTT_SEQUENCE_COUNT ?? 200);
/** A stale session blocks a new one for up to 90 s, and the backoff adds 16 s. */
const RECOVERY_TIMEOUT_MS = 130_000;
const RELEASE_TIMEOUT_MS = 3_000;
/** Long enough for every delayed datagram to arrive. */
const OBSERVATION_MS = 1_000;

const OWNERS = fc.constantFrom('cat', 'cw', 'ftx');
const PROFILES = {
  ...NETWORK_PROFILES,
  lossy: { delayMs: 10, jitterMs: 5, lossRatio: 0.4 },
  reordering: { delayMs: 5, jitterMs: 120, lossRatio: 0.05 },
};
const OUTAGES = {
  none: undefined,
  total: () => true,
  uplink: ({ destination }) => destination.port < 50_010,
  downlink: ({ source }) => source.port < 50_010,
  civUplink: ({ destination }) => destination.port === 50_002,
};

const ACTIONS = {
  pressPtt: ({ ptt }) => ptt.startTouch(),
  latchPtt: ({ ptt }) => ptt.latchTouch(),
  liftPtt: ({ ptt }) => ptt.endTouch(),
  cancelTouch: ({ ptt }) => ptt.cancelTouch(),
  start: ({ transmit }, owner) => transmit.start({ owner }),
  finish: ({ transmit }, owner) => transmit.finish(owner),
  stop: ({ transmit }) => transmit.stop('stopped'),
  changeBand: ({ tuning }, frequencyHz) =>
    tuning.canTuneTo(frequencyHz) && tuning.setFrequency(frequencyHz),
  interruptAudio: ({ platform }) => platform.audioDevice.interruptionEmitter.emit(),
  setLifecycle: ({ platform }, state) => platform.lifecycle.setState(state),
  setProfile: ({ platform }, name) => (platform.network.profile = PROFILES[name]),
  setOutage: ({ platform }, name) => (platform.network.shouldDrop = OUTAGES[name]),
  reconnect: ({ connection, profile }) => connection.connect(profile),
};

function defineAction(weight, name, argument = fc.constant(undefined)) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), argument }) };
}

const stepArbitrary = fc.record({
  action: fc.oneof(
    defineAction(8, 'pressPtt'),
    defineAction(1, 'latchPtt'),
    defineAction(4, 'liftPtt'),
    defineAction(1, 'cancelTouch'),
    defineAction(4, 'start', OWNERS),
    defineAction(3, 'finish', OWNERS),
    defineAction(2, 'stop'),
    defineAction(1, 'changeBand', fc.constantFrom(7_100_000, 14_200_000)),
    defineAction(1, 'interruptAudio'),
    defineAction(3, 'setLifecycle', fc.constantFrom('active', 'active', 'unfocused', 'background')),
    defineAction(4, 'setProfile', fc.constantFrom(...Object.keys(PROFILES))),
    defineAction(5, 'setOutage', fc.constantFrom('none', 'none', ...Object.keys(OUTAGES))),
    defineAction(1, 'reconnect'),
  ),
  delayMs: fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: 0, max: 60 }) },
    { weight: 7, arbitrary: fc.integer({ min: 60, max: 1_200 }) },
    { weight: 1, arbitrary: fc.integer({ min: 4_000, max: 9_000 }) },
  ),
});

function isAwaitingRelease({ transmit, recovery, profile }) {
  return !transmit.store.getState().owner && recovery.getRecord(profile.id).isReleasePending;
}

/** Records each time at which the radio is keyed with no owner and no release awaited. */
function recordStuckTimes(station) {
  const { clock, fakeRadio, transmit } = station;
  const timesMs = [];
  clock.setInterval(() => {
    const isAccountedFor = transmit.store.getState().owner || isAwaitingRelease(station);
    if (fakeRadio.isTransmitting && !isAccountedFor) timesMs.push(clock.getMonotonicMs());
  }, 20);
  return timesMs;
}

async function restoreLink({ platform, connection, profile, clock }) {
  Object.assign(platform.network, { profile: NETWORK_PROFILES.lan, shouldDrop: undefined });
  await clock.waitUntil(() => {
    const { link, isUnstable, isDisconnecting } = connection.store.getState();
    // After a failed first connection the app waits for the operator to try again.
    if (link === 'idle') void connection.connect(profile);
    return link === 'connected' && !isUnstable && !isDisconnecting;
  }, RECOVERY_TIMEOUT_MS);
}

it(
  'never leaves the radio keyed without an owner once packets flow again',
  async () => {
    const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 20, size: 'max' });
    const property = fc.asyncProperty(fc.nat(), sequenceArbitrary, async (seed, steps) => {
      const station = await createConnectedStation({ seed });
      const { civ, clock } = station;
      // Sweeps have no part in keying, and they slow the test down.
      void civ.write(COMMAND.scopeOutputOff);
      const stuckTimesMs = recordStuckTimes(station);

      for (const { action, delayMs } of steps) {
        ACTIONS[action.name](station, action.argument);
        await clock.advanceTimeMs(delayMs);
      }
      await restoreLink(station);
      await clock.waitUntil(() => !isAwaitingRelease(station), RELEASE_TIMEOUT_MS);
      await clock.advanceTimeMs(OBSERVATION_MS);

      expect(stuckTimesMs).toEqual([]);
    });
    await fc.assert(property, { seed: 1, numRuns: SEQUENCE_COUNT, endOnFailure: true });
  },
  1_000 * SEQUENCE_COUNT,
);
