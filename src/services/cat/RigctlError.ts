import { CodedError } from '../common/CodedError';

/** Hamlib's error numbers, as they follow "RPRT". */
export const REPORT_CODES = {
  invalidParameter: -1,
  timeout: -5,
  notConnected: -6,
  internal: -7,
  rejected: -9,
  notAvailable: -11,
} as const;

export class RigctlError extends CodedError<keyof typeof REPORT_CODES> {}
