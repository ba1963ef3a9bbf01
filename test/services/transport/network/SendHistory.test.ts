import { VirtualClock } from '../../../../dev/simulation/VirtualClock';
import { SendHistory } from '../../../../src/services/transport/network/SendHistory';

it('keeps a PTT-on until it is superseded', () => {
  const history = new SendHistory(new VirtualClock(), 2_000);

  history.add(1, Uint8Array.of(1), 'key');

  expect(history.find(1)).toEqual(Uint8Array.of(1));
});

it('drops a PTT-on once a release follows it', () => {
  const history = new SendHistory(new VirtualClock(), 2_000);
  history.add(1, Uint8Array.of(1), 'key');

  history.add(2, Uint8Array.of(2), 'release');

  expect(history.find(1)).toBeUndefined();
});
