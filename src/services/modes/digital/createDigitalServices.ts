import type { CoreServices } from '../../createCoreServices';
import type { LogbookServices } from '../../logbook/createLogbookServices';
import type { SpotServices } from '../../spots/createSpotServices';
import type { PreferenceStore } from '../../storage/Storage';
import { type DigitalPreferences, openDigitalPreferences } from './digitalPreferences';
import { DigitalTuning } from './DigitalTuning';
import { FtxOperator } from './FtxOperator';
import { FtxReceiver } from './FtxReceiver';

export interface DigitalServices {
  digitalPreferences: PreferenceStore<DigitalPreferences>;
  digitalTuning: DigitalTuning;
  ftxOperator: FtxOperator;
  ftxReceiver: FtxReceiver;
}

/** Builds the mode selection of the Digital tab, and FT8 and FT4 operation. */
export function createDigitalServices(
  dependencies: CoreServices &
    Pick<LogbookServices, 'logbook'> &
    Pick<SpotServices, 'lookup' | 'spots'>,
): DigitalServices {
  const { lookup, platform, spots, storage } = dependencies;
  const digitalPreferences = openDigitalPreferences(storage);
  const digitalTuning = new DigitalTuning(dependencies, digitalPreferences);
  const ftxReceiver = new FtxReceiver({ ...dependencies, digitalPreferences, digitalTuning });
  const ftxOperator = new FtxOperator({
    ...dependencies,
    digitalPreferences,
    digitalTuning,
    ftxReceiver,
  });

  ftxReceiver.onMessage(({ sender, grid, message, frequencyHz, snrDb, isLowConfidence }) => {
    const { channel } = digitalTuning.store.getState();
    if (!channel || sender === undefined || isLowConfidence) return;
    if (grid) lookup.learnGrid(sender, grid);
    spots.addSpot({
      source: 'ft8',
      call: sender,
      freqHz: channel.dialHz + frequencyHz,
      dialHz: channel.dialHz,
      mode: channel.mode.name,
      at: platform.clock.getEpochMs(),
      snr: snrDb,
      grid,
      comment: message,
    });
  });
  return { digitalPreferences, digitalTuning, ftxOperator, ftxReceiver };
}
