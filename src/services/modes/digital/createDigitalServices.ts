import type { CoreServices } from '../../createCoreServices';
import type { LogbookServices } from '../../logbook/createLogbookServices';
import type { SpotServices } from '../../spots/createSpotServices';
import type { PreferenceStore } from '../../storage/Storage';
import { createSpotReport } from './createSpotReport';
import { type DigitalPreferences, openDigitalPreferences } from './digitalPreferences';
import { DigitalTuning } from './DigitalTuning';
import { FtxLogger } from './FtxLogger';
import { FtxOperator } from './FtxOperator';
import { FtxReceiver } from './FtxReceiver';
import { NetworkDelay } from './NetworkDelay';

export interface DigitalServices {
  digitalPreferences: PreferenceStore<DigitalPreferences>;
  digitalTuning: DigitalTuning;
  ftxLogger: FtxLogger;
  ftxOperator: FtxOperator;
  ftxReceiver: FtxReceiver;
}

/** Builds the mode selection of the Digital tab, and FT8 and FT4 operation. */
export function createDigitalServices(
  dependencies: CoreServices &
    Pick<LogbookServices, 'logbook'> &
    Pick<SpotServices, 'lookup' | 'spots'>,
): DigitalServices {
  const { connection, logbook, lookup, platform, spots, storage } = dependencies;
  const digitalPreferences = openDigitalPreferences(storage);
  const digitalTuning = new DigitalTuning(dependencies, digitalPreferences);
  const ftxReceiver = new FtxReceiver({ ...dependencies, digitalPreferences, digitalTuning });
  const ftxLogger = new FtxLogger(logbook, digitalPreferences, storage);
  const ftxOperator = new FtxOperator({
    ...dependencies,
    digitalPreferences,
    digitalTuning,
    ftxLogger,
    ftxReceiver,
    networkDelay: new NetworkDelay(connection),
  });

  ftxReceiver.onMessage((message) => {
    const { channel } = digitalTuning.store.getState();
    const report = channel && createSpotReport(message, channel, platform.clock.getEpochMs());
    if (!report) return;
    if (report.grid) lookup.learnGrid(report.call, report.grid);
    spots.addSpot(report);
  });
  return { digitalPreferences, digitalTuning, ftxLogger, ftxOperator, ftxReceiver };
}
