import { z } from 'zod';
import { containsFrequency } from '../common/numbers';
import { normalizeToneSetting, type ToneSetting } from '../controls/tones';
import { parseFrequencyHz } from '../radio/parseFrequency';
import { isDataCapableMode } from '../radio/radioModes';
import { getDuplexShiftHz, INITIAL_RADIO_STATE } from '../radio/RadioState';
import type { Memories } from './Memories';
import {
  CHANNEL_RANGE,
  type ChannelDraft,
  MAX_CHANNEL_NUMBER,
  MAX_GROUP_LENGTH,
  MAX_NAME_LENGTH,
  memoryChannelSchema,
} from './MemoryChannel';

const groupField = z
  .string()
  .trim()
  .min(1, 'Enter a group name.')
  .max(MAX_GROUP_LENGTH, `Use ${MAX_GROUP_LENGTH} characters or fewer.`);

const fieldsSchema = memoryChannelSchema.pick({ mode: true, isData: true, duplex: true }).extend({
  name: z.string().trim().max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
  group: groupField,
  number: z
    .string()
    .trim()
    .regex(/^(0?[1-9]|[1-9]\d)$/, `Use 1 to ${MAX_CHANNEL_NUMBER}.`),
  frequency: z
    .string()
    .refine(
      (text) => containsFrequency(CHANNEL_RANGE, parseFrequencyHz(text) ?? 0),
      'Enter 0.01 to 3000 MHz, like 145.500.',
    ),
  /** 0 keeps the radio's filter. */
  filterNumber: z.int(),
  isReceiveOnly: z.boolean(),
  offset: z.string(),
  tone: z.custom<Required<ToneSetting>>(),
});

export type ChannelForm = z.infer<typeof fieldsSchema>;

function createDraft({ frequency, number, offset, tone, ...form }: ChannelForm): ChannelDraft {
  return {
    ...form,
    number: Number(number),
    freqHz: parseFrequencyHz(frequency) ?? 0,
    isData: form.isData && isDataCapableMode(form.mode),
    filterNumber: form.filterNumber || undefined,
    isReceiveOnly: form.isReceiveOnly || undefined,
    offsetHz: form.duplex === 'simplex' ? 0 : (parseFrequencyHz(offset) ?? NaN),
    ...normalizeToneSetting(tone),
  };
}

function hasValidOffset(form: ChannelForm): boolean {
  const { duplex, freqHz, offsetHz } = createDraft(form);
  return (
    duplex === 'simplex' ||
    containsFrequency(CHANNEL_RANGE, freqHz + getDuplexShiftHz(duplex, offsetHz))
  );
}

/** channelId is the channel being edited, which may keep its own number. */
export function createChannelFormSchema(
  memories: Memories,
  channelId?: string,
): z.ZodType<ChannelDraft, ChannelForm> {
  const hasFreeSlot = (form: ChannelForm): boolean => {
    const occupant = memories.findChannelAt(createDraft(form));
    return !occupant || occupant.id === channelId;
  };
  return fieldsSchema
    .refine(hasValidOffset, { path: ['offset'], message: 'Enter the offset in MHz, like 0.600.' })
    .refine(hasFreeSlot, { path: ['number'], message: 'Already used in this group.' })
    .transform(createDraft);
}

export function createGroupFormSchema(
  memories: Memories,
  currentGroup: string,
): z.ZodType<{ group: string }, { group: string }> {
  const isFree = (group: string): boolean => group === currentGroup || !memories.hasGroup(group);
  return z.object({ group: groupField.refine(isFree, 'Another group has this name.') });
}

/** 145500000 becomes "145.500", and 145712500 becomes "145.7125". */
export function formatMegahertz(frequencyHz: number): string {
  return (frequencyHz / 1e6).toFixed(6).replace(/0{1,3}$/, '');
}

export function createChannelForm(channel: ChannelDraft): ChannelForm {
  const { name, group, mode, isData, filterNumber = 0, duplex, toneMode } = channel;
  const { toneHz = INITIAL_RADIO_STATE.toneHz, dtcs = INITIAL_RADIO_STATE.dtcs } = channel;
  return {
    name,
    group,
    number: String(channel.number),
    frequency: formatMegahertz(channel.freqHz),
    mode,
    isData,
    filterNumber,
    isReceiveOnly: channel.isReceiveOnly ?? false,
    duplex,
    offset: duplex === 'simplex' ? '' : formatMegahertz(channel.offsetHz),
    tone: { toneMode, toneHz, dtcs },
  };
}
