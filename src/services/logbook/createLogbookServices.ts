import type { CoreServices } from '../createCoreServices';
import { createUploadServices, type UploadServices } from '../uploads/createUploadServices';
import { LogForwarder } from './forwarding/LogForwarder';
import { Logbook } from './Logbook';
import { LogDatabase } from './LogDatabase';
import { LogExporter } from './LogExporter';
import { LogImporter } from './LogImporter';
import { QuickLog } from './QuickLog';
import { WorkedIndex } from './WorkedIndex';

export interface LogbookServices extends UploadServices {
  logbook: Logbook;
  logExporter: LogExporter;
  logForwarder: LogForwarder;
  logImporter: LogImporter;
  quickLog: QuickLog;
  workedIndex: WorkedIndex;
}

export function createLogbookServices(
  core: Pick<
    CoreServices,
    'connection' | 'getStation' | 'parameters' | 'platform' | 'storage' | 'taskRunner' | 'transmit'
  >,
): LogbookServices {
  const database = new LogDatabase(core.platform.database);
  const logbook = new Logbook(database, core.platform.clock, core.getStation);
  return {
    ...createUploadServices({ ...core, database, logbook }),
    logbook,
    logExporter: new LogExporter(core, database, logbook),
    logForwarder: new LogForwarder(core, logbook),
    logImporter: new LogImporter(core, database, logbook),
    quickLog: new QuickLog(core, logbook),
    workedIndex: new WorkedIndex(database, logbook),
  };
}
