import { addFtxStations } from '../../dev/radio/band/addFtxStations';
import { connectStation, createStation } from '../../dev/simulation/station';
import { parseMessage } from '../../src/services/modes/ftx/message/parseMessage';

const DIAL_FREQUENCIES_HZ = { FT8: 14_074_000, FT4: 14_080_000 };

/** Returns a station that is tuned to stations, early in an even slot. */
export async function createFtxStation({
  modeName = 'FT4',
  stations = [],
  clockErrorMs = 0,
  networkProfile,
} = {}) {
  const station = await createStation();
  const { clock, fakeRadio, platform } = station;
  if (networkProfile) platform.network.profile = networkProfile;
  addFtxStations(fakeRadio, clock, stations);
  await connectStation(station);
  // The fake radio has taken its own time by now, so this moves only the phone's.
  clock.startEpochMs += clockErrorMs;
  station.digitalTuning.tuneToDial(DIAL_FREQUENCIES_HZ[modeName]);
  await clock.advanceTimeMs(100);
  return station;
}

export async function waitForMessage({ clock, ftxReceiver }, message) {
  const findEntry = () =>
    ftxReceiver.store.getState().entries.find((entry) => entry.message === message);
  await clock.waitUntil(findEntry, 60_000);
  return findEntry();
}

/** Oldest first. */
export function getSentMessages({ ftxReceiver }) {
  const { entries } = ftxReceiver.store.getState();
  return entries
    .flatMap(({ direction, message }) => (direction === 'sent' ? message : []))
    .reverse();
}

export function createReceivedMessage(message, fields = {}) {
  const parts = parseMessage(message);
  return {
    direction: 'received',
    message,
    parts,
    sender: parts[0]?.sender,
    grid: parts[0]?.exchange.grid,
    isForOperator: parts.some(({ addressee }) => addressee === 'DL1XYZ'),
    slotIndex: 100,
    snrDb: -9,
    frequencyHz: 1_240,
    timeOffsetSeconds: 0,
    isLowConfidence: false,
    ...fields,
  };
}
