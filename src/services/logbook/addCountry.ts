import { findCountry } from '../lookup/countries';
import type { QsoRecord } from './Qso';

/** Sets dxccId, and country where it is absent. A logged DXCC field outranks the call's prefix. */
export function addCountry(record: QsoRecord): void {
  const country = findCountry(record.call);
  record.dxccId = Number(record.extraFields.DXCC) || country?.dxccId;
  if (record.dxccId === country?.dxccId) record.country ??= country?.name;
}
