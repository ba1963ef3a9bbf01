import { importMemoryCsv } from '../../src/services/memories/importMemoryCsv';

/** Runs the importer to its end, with the default group "General". */
export function importCsv(text, savedChannels = []) {
  const task = importMemoryCsv(text, 'General', savedChannels);
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
