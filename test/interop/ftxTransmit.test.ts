import { writeWavFile } from '../../dev/node/wav';
import { SlotRecorder } from '../../dev/radio/band/SlotRecorder';
import { NETWORK_PROFILES } from '../../dev/simulation/MemoryNetwork';
import { FTX_MODES } from '../../src/services/modes/ftx/ftxModes';
import { createFtxStation, waitForMessage } from '../support/ftx';
import { Workspace } from './Workspace';

const JT9_MODE_FLAGS = { FT8: '-8', FT4: '-5' };

let workspace;
beforeEach(() => (workspace = new Workspace()));
afterEach(() => workspace.close());

/** Returns the slot of the first transmission on a link, which also has to set up the radio. */
async function recordFirstCq(modeName, networkProfile) {
  const station = await createFtxStation({ modeName, networkProfile });
  const { clock, digitalPreferences, fakeRadio, ftxOperator } = station;
  const recorder = new SlotRecorder(FTX_MODES[modeName]);
  fakeRadio.onTransmitAudio((frame) => recorder.addFrame(frame, clock.getEpochMs()));
  digitalPreferences.update({ cqParity: 'odd' });
  ftxOperator.callCq();
  const { slotIndex } = await waitForMessage(station, 'CQ DL1XYZ JO62');
  await clock.advanceTimeMs(FTX_MODES[modeName].slotMs);
  return recorder.getRecording(slotIndex);
}

describe.each(['FT8', 'FT4'])('%s', (modeName) => {
  it.each(['lan', 'lte'])(
    'jt9 decodes the audio that the radio received over %s, within 0.2 s',
    async (profileName) => {
      const filePath = workspace.getPath('000000_000000.wav');
      writeWavFile(filePath, await recordFirstCq(modeName, NETWORK_PROFILES[profileName]));

      const output = await workspace.runProgram('jt9', [
        JT9_MODE_FLAGS[modeName],
        '-d',
        '1',
        filePath,
      ]);

      const [, , timeOffsetSeconds, frequencyHz] = output.split(/\s+/).map(Number);
      expect(output.slice(24, 60).trim()).toBe('CQ DL1XYZ JO62');
      expect(Math.abs(frequencyHz - 1_650)).toBeLessThanOrEqual(1);
      expect(Math.abs(timeOffsetSeconds)).toBeLessThanOrEqual(0.2);
    },
  );
});
