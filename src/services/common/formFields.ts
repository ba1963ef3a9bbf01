import { z } from 'zod';

// Rules for typed input that several forms share. The messages appear beside the field.

const CALLSIGN_PATTERN = /^(?=.*\d)(?=.*[A-Z])[A-Z0-9]+(\/[A-Z0-9]+){0,2}$/;
const LOCATOR_PATTERN = /^[A-R]{2}\d{2}([A-X]{2})?$/i;
const hostSchema = z.union([z.ipv4(), z.hostname().regex(/[a-z]/i)]);

export const HOST_MESSAGE = 'Enter an IP address or a host name, like 192.168.1.50.';
export const PORT_MESSAGE = 'Use 1 to 65535.';

export function isCallsign(text: string): boolean {
  return text.length >= 3 && text.length <= 16 && CALLSIGN_PATTERN.test(text);
}

export function isHost(text: string): boolean {
  return hostSchema.safeParse(text).success;
}

export function isPort(text: string): boolean {
  return /^\d{1,5}$/.test(text) && Number(text) >= 1 && Number(text) <= 65_535;
}

export const optionalCallsignField = z
  .string()
  .trim()
  .toUpperCase()
  .refine((text) => text === '' || isCallsign(text), 'Enter a callsign, like DL1XYZ.');

export const optionalLocatorField = z
  .string()
  .trim()
  .refine((text) => text === '' || LOCATOR_PATTERN.test(text), 'Use 4 or 6 characters, like JO62.')
  .overwrite((text) => text.slice(0, 4).toUpperCase() + text.slice(4).toLowerCase());
