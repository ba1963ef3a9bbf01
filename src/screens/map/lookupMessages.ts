import type { ColorName } from '../../../components';
import { formatBandName } from '../../components/format';
import type { CallHistory } from '../../services/logbook/Logbook';
import type { CallbookName } from '../../services/lookup/callbooks';
import type { LookupResult } from '../../services/lookup/Lookup';

const SOURCE_NAMES = {
  QRZ: 'QRZ',
  HamQTH: 'HamQTH',
  log: 'From your log',
  decode: 'Heard on the air',
};
const COUNT_WORDS: Partial<Record<number, string>> = { 1: 'once', 2: 'twice' };

/** Returns "3 Jan", in UTC. */
function formatDay(isoTime: string): string {
  const [, day, month] = new Date(isoTime).toUTCString().split(' ');
  return `${Number(day)} ${month}`;
}

export function getResultTag({ record, problem }: LookupResult): {
  text: string;
  color?: ColorName;
} {
  if (!record) return { text: problem ? 'Not found · offline' : 'Not found' };
  if (problem) return { text: `Offline · saved ${formatDay(record.fetchedAt)}`, color: 'accent' };
  return { text: SOURCE_NAMES[record.source] };
}

export function describeStation({ record, prefixCountry }: LookupResult): string {
  if (!record) {
    return prefixCountry
      ? `The prefix suggests ${prefixCountry.name}.`
      : 'The prefix suggests no country.';
  }
  const location = [record.state, record.country ?? prefixCountry?.name].filter(Boolean).join(', ');
  return [record.name, location].filter(Boolean).join(' · ');
}

/** Returns the label of a button that opens the account, when signing in would help. */
export function getSignInLabel(
  { record, problem }: LookupResult,
  callbookName: CallbookName | undefined,
): string | undefined {
  if (problem === 'refused') return `${callbookName} refused your login. Sign in again`;
  return record || problem || callbookName ? undefined : 'Sign in to QRZ or HamQTH for details';
}

export function describeHistory({ qsoCount, recentQsos: [lastQso] }: CallHistory): string {
  if (qsoCount === 0) return 'Not worked yet';
  const summary = `Worked ${COUNT_WORDS[qsoCount] ?? `${qsoCount} times`}`;
  if (!lastQso.band) return summary;
  return `${summary}, ${qsoCount > 1 ? 'last ' : ''}on ${formatBandName(lastQso.band)}`;
}
