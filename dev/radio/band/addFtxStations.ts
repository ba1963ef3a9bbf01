import { getDialFrequencies } from '../../../src/services/bandPlan/dialFrequencies';
import { FTX_MODES } from '../../../src/services/modes/ftx/ftxModes';
import type { Clock } from '../../../src/services/platform/Clock';
import type { FakeRadio } from '../../FakeRadio';
import { FtxBandActivity } from './FtxBandActivity';
import { createBusyFtxStations } from './ftxStations';

/** Puts stations on every FT8 and FT4 frequency, which hear what fakeRadio transmits there. */
export function addFtxStations(
  fakeRadio: FakeRadio,
  clock: Clock,
  stations = createBusyFtxStations(),
): void {
  const activities = Object.values(FTX_MODES).flatMap((mode) =>
    getDialFrequencies(mode.name, 1).map(
      ({ frequencyHz }) => new FtxBandActivity(mode, frequencyHz, stations),
    ),
  );
  fakeRadio.band.signals.push(...activities);
  fakeRadio.onTransmitAudio((frame) => {
    const { frequencyHz, mode } = fakeRadio.rig.transmitVfo;
    if (mode.name !== 'USB') return;
    activities
      .find((activity) => activity.frequencyHz === frequencyHz)
      ?.recorder.addFrame(frame, clock.getEpochMs());
  });
}
