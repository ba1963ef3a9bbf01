import { z } from 'zod';
import { TONE_MODES } from '../controls/tones';
import { RADIO_MODES } from '../radio/radioModes';
import { DTCS_POLARITIES, DUPLEX_DIRECTIONS } from '../radio/RadioState';

export const MAX_CHANNEL_NUMBER = 99;
export const MAX_NAME_LENGTH = 16;
export const MAX_GROUP_LENGTH = 32;
export const DEFAULT_GROUP = 'General';
/** What at least one of the supported radios can receive. */
export const CHANNEL_RANGE = { lowerHz: 10_000, upperHz: 3_000_000_000 };

/** The stored record. A number is unique within its group. */
export const memoryChannelSchema = z.object({
  id: z.string(),
  group: z.string().min(1),
  number: z.int().min(1).max(MAX_CHANNEL_NUMBER),
  name: z.string().max(MAX_NAME_LENGTH),
  freqHz: z.int().positive(),
  mode: z.enum(RADIO_MODES),
  isData: z.boolean(),
  /** When absent, a recall keeps the radio's filter. */
  filterNumber: z.int().min(1).max(3).optional(),
  duplex: z.enum(DUPLEX_DIRECTIONS),
  offsetHz: z.int().nonnegative(),
  /** PTT is refused while VFO A stays on the recalled channel. */
  isReceiveOnly: z.literal(true).optional(),
  toneMode: z.enum(TONE_MODES),
  toneHz: z.number().optional(),
  dtcs: z.object({ code: z.int(), polarity: z.enum(DTCS_POLARITIES) }).optional(),
});

export type MemoryChannel = z.infer<typeof memoryChannelSchema>;
export type ChannelDraft = Omit<MemoryChannel, 'id'>;

/** Cuts text to maxLength UTF-16 units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

/** Returns each group's channels by number, with the groups in the order of their creation. */
export function groupChannels(channels: readonly MemoryChannel[]): Map<string, MemoryChannel[]> {
  const channelsByGroup = new Map<string, MemoryChannel[]>();
  for (const channel of channels) {
    const members = channelsByGroup.get(channel.group);
    if (members) members.push(channel);
    else channelsByGroup.set(channel.group, [channel]);
  }
  channelsByGroup.forEach((members) =>
    members.sort((first, second) => first.number - second.number),
  );
  return channelsByGroup;
}
