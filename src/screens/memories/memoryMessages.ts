import { describeOutOfCoverage, formatInteger } from '../../components/format';
import { CodedError } from '../../services/common/CodedError';
import { MAX_MEMORY_FILE_BYTES, type SkippedRecord } from '../../services/memories/importMemoryCsv';
import { MAX_CHANNEL_COUNT } from '../../services/memories/Memories';
import type { ChannelDraft } from '../../services/memories/MemoryChannel';
import type { RecallProblem } from '../../services/memories/MemoryRecall';
import type { RadioModel } from '../../services/radio/models';

const WRITE_FAILED_MESSAGE =
  'Couldn’t save. The phone’s storage may be full. Free some space and try again.';
const ERROR_MESSAGES: Partial<Record<string, string>> = {
  fileTooLarge: `The file is larger than ${MAX_MEMORY_FILE_BYTES / 1e6} MB. Choose a smaller one.`,
  fileUnreadable: 'Couldn’t read the file. If it is in cloud storage, download it first.',
  missingHeader:
    'This isn’t a memory file. Choose a CSV file from Fardial, CHIRP or an Icom radio, with the columns Frequency and Mode.',
  memoriesFull: `Fardial holds up to ${formatInteger(MAX_CHANNEL_COUNT)} memories. Delete a group or add fewer.`,
};

export function describeMemoryError(error: unknown): string {
  return (error instanceof CodedError && ERROR_MESSAGES[error.code]) || WRITE_FAILED_MESSAGE;
}

export function describeSkippedRecord({ reason, value }: SkippedRecord): string {
  if (reason === 'malformedRow')
    return 'The row has too many columns or an unclosed quotation mark.';
  const [subject, fault] = {
    invalidFrequency: ['frequency', 'is not between 0.01 and 3000 MHz'],
    unknownMode: ['mode', 'is not one that these radios have'],
    invalidFilter: ['filter', 'is not 1, 2 or 3'],
    unknownDuplex: ['duplex', 'is not +, −, split or off'],
    invalidOffset: ['offset', 'is not a usable number of MHz'],
    unknownToneMode: ['tone type', 'is not supported'],
    invalidTone: ['tone', 'is not one of the 50 CTCSS tones'],
    invalidDtcs: ['DTCS setting', 'is not a standard one'],
  }[reason];
  return value ? `The ${subject} “${value}” ${fault}.` : `The ${subject} is missing.`;
}

export function describeRecallProblem(
  problem: RecallProblem,
  channel: ChannelDraft,
  model: RadioModel,
): string {
  switch (problem) {
    case 'outOfCoverage':
      return describeOutOfCoverage(model, channel.freqHz);
    case 'modeUnavailable':
      return `The ${model.name} has no ${channel.mode} mode.`;
    case 'notTuned':
      return 'The radio didn’t accept this memory. Try again.';
    case 'shiftNotSet':
      return 'Tuned, but the radio didn’t accept the repeater shift.';
    case 'toneNotSet':
      return channel.toneMode === 'dtcs' && !model.features.includes('dtcs')
        ? `Tuned without DTCS, which the ${model.name} doesn’t have.`
        : 'Tuned, but the radio didn’t accept the tone.';
  }
}
