import { z } from 'zod';
import {
  HOST_MESSAGE,
  isHost,
  isPort,
  optionalCallsignField,
  optionalLocatorField,
  PORT_MESSAGE,
} from '../common/formFields';
import type { Station } from '../settings/settings';
import { MAX_CREDENTIAL_LENGTH } from '../transport/network/credentials';
import { MODEL_NAMES, MODELS } from './models';
import { DEFAULT_AUDIO_QUALITY, DEFAULT_CONTROL_PORT, type RadioProfile } from './RadioProfile';

const CREDENTIAL_MESSAGE = `Use up to ${MAX_CREDENTIAL_LENGTH} characters, without accents.`;

function isCredential(text: string): boolean {
  return text.length <= MAX_CREDENTIAL_LENGTH && /^[ -~]*$/.test(text);
}

function isCivAddress(text: string): boolean {
  const address = parseInt(text, 16);
  return /^[0-9a-f]{2}h?$/i.test(text) && address >= 0x02 && address <= 0xdf;
}

export const profileFormSchema = z
  .object({
    name: z.string().trim().max(40, 'Use 40 characters or fewer.'),
    model: z.enum(MODEL_NAMES),
    host: z.string().trim(),
    controlPort: z.string().trim(),
    /** When empty, the ports that the radio reports are used. */
    civPort: z.string().trim(),
    audioPort: z.string().trim(),
    username: z.string().trim(),
    /** When empty, the saved password is kept. */
    password: z.string(),
    hasSavedPassword: z.boolean(),
    civAddress: z.string().trim().refine(isCivAddress, 'Use 02h to DFh.'),
    callsign: optionalCallsignField,
    locator: optionalLocatorField,
  })
  .superRefine((form, context) => {
    const checkField = (field: keyof typeof form, isValid: boolean, message: string): void => {
      if (!isValid) context.addIssue({ code: 'custom', path: [field], message });
    };
    const model = MODELS[form.model];
    checkField('callsign', !model.transmitter || form.callsign !== '', 'Enter your callsign.');
    if (model.connection !== 'network') return;
    checkField('host', isHost(form.host), HOST_MESSAGE);
    checkField('controlPort', isPort(form.controlPort), PORT_MESSAGE);
    checkField('civPort', form.civPort === '' || isPort(form.civPort), PORT_MESSAGE);
    checkField('audioPort', form.audioPort === '' || isPort(form.audioPort), PORT_MESSAGE);
    checkField('username', form.username !== '', 'Enter the user name.');
    checkField('username', isCredential(form.username), CREDENTIAL_MESSAGE);
    checkField('password', form.hasSavedPassword || form.password !== '', 'Enter the password.');
    checkField('password', isCredential(form.password), CREDENTIAL_MESSAGE);
  });

export type ProfileForm = z.infer<typeof profileFormSchema>;

export function formatCivAddress(address: number): string {
  return `${address.toString(16).toUpperCase().padStart(2, '0')}h`;
}

/** Returns the form values for profile, or for a new radio of defaultStation. */
export function createProfileForm(
  profile: RadioProfile | undefined,
  defaultStation: Station,
  isPasswordMissing = false,
): ProfileForm {
  const model = profile?.model ?? MODEL_NAMES[0];
  return {
    name: profile?.name ?? '',
    model,
    host: profile?.host ?? '',
    controlPort: String(profile?.controlPort ?? DEFAULT_CONTROL_PORT),
    civPort: String(profile?.civPort ?? ''),
    audioPort: String(profile?.audioPort ?? ''),
    username: profile?.username ?? '',
    password: '',
    hasSavedPassword: profile?.connection === 'network' && !isPasswordMissing,
    civAddress: formatCivAddress(profile?.civAddress ?? MODELS[model].civAddress),
    callsign: (profile ?? defaultStation).callsign,
    locator: (profile ?? defaultStation).locator,
  };
}

export function createProfile(id: string, form: ProfileForm): RadioProfile {
  const { connection } = MODELS[form.model];
  const isNetwork = connection === 'network';
  const parseOverride = (port: string): number | undefined =>
    isNetwork && port !== '' ? Number(port) : undefined;
  return {
    id,
    name: form.name || form.model,
    model: form.model,
    connection,
    host: isNetwork ? form.host : undefined,
    controlPort: isNetwork ? Number(form.controlPort) : DEFAULT_CONTROL_PORT,
    civPort: parseOverride(form.civPort),
    audioPort: parseOverride(form.audioPort),
    audioQuality: DEFAULT_AUDIO_QUALITY,
    username: isNetwork ? form.username : undefined,
    civAddress: parseInt(form.civAddress, 16),
    callsign: form.callsign,
    locator: form.locator,
  };
}
