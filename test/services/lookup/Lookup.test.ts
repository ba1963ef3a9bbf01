import { createStation } from '../../../dev/simulation/station';
import { FAKE_CALLBOOK_LOGIN, FakeCallbooks } from '../../../dev/spots/FakeCallbooks';
import { createServices } from '../../../src/services/createServices';

async function createLookupStation(callbookName?) {
  const station = await createStation();
  const { clock, lookup, platform } = station;
  const callbooks = new FakeCallbooks(platform.internet);
  if (callbookName) {
    await clock.waitForPromise(lookup.account.signIn({ callbookName, ...FAKE_CALLBOOK_LOGIN }));
  }
  return {
    ...station,
    callbooks,
    lookUpCall: (call) => clock.waitForPromise(lookup.lookUpCall(call)),
  };
}

describe.each(['QRZ', 'HamQTH'])('with a %s account', (callbookName) => {
  it('finds the name, grid, state and country', async () => {
    const { lookUpCall } = await createLookupStation(callbookName);

    expect(await lookUpCall('K1ABC')).toMatchObject({
      record: { name: 'Alex', grid: 'FN42', state: 'MA', country: 'United States' },
      position: { latitude: 42.5, longitude: -71 },
      problem: undefined,
    });
  });

  it('gives the country of the prefix for an unknown call', async () => {
    const { lookUpCall } = await createLookupStation(callbookName);

    expect(await lookUpCall('JA9XZZ')).toMatchObject({
      record: undefined,
      problem: undefined,
      prefixCountry: { name: 'Japan' },
      isPositionApproximate: true,
    });
  });

  it('logs in again when the session has expired', async () => {
    const { callbooks, lookUpCall } = await createLookupStation(callbookName);

    callbooks.expireSessions();

    expect((await lookUpCall('K1ABC')).record.name).toBe('Alex');
  });

  it('falls back to the cache when the login is refused, and does not repeat the login', async () => {
    const { callbooks, lookUpCall } = await createLookupStation(callbookName);
    await lookUpCall('K1ABC');
    Object.assign(callbooks, { isLoginRefused: true, loginCount: 0 }).expireSessions();
    await lookUpCall('JA1XEE');

    expect(await lookUpCall('K1ABC')).toMatchObject({
      record: { name: 'Alex' },
      problem: 'refused',
    });
    expect(callbooks.loginCount).toBe(1);
  });

  it('saves no account whose password is wrong', async () => {
    const { clock, lookup, platform } = await createLookupStation();
    const form = { callbookName, username: 'operator', password: 'wrong' };

    await expect(clock.waitForPromise(lookup.account.signIn(form))).rejects.toMatchObject({
      code: 'refused',
    });
    expect([...platform.secureStore.secrets.values()]).not.toContain('wrong');
  });
});

it('sends no request without an account', async () => {
  const { lookUpCall, platform } = await createLookupStation();
  const sendRequest = jest.spyOn(platform.internet, 'sendRequest');

  await lookUpCall('K1ABC');

  expect(sendRequest).not.toHaveBeenCalled();
});

it('shows a cached record as offline after a restart without a network', async () => {
  const { lookUpCall, platform } = await createLookupStation('QRZ');
  await lookUpCall('K1ABC');
  platform.internet.status.setState({ isOnline: false });

  const result = await createServices(platform).lookup.lookUpCall('K1ABC');

  expect(result).toMatchObject({ record: { name: 'Alex' }, problem: 'offline' });
});

it('uses the saved account after a restart', async () => {
  const { clock, platform } = await createLookupStation('HamQTH');

  const result = await clock.waitForPromise(createServices(platform).lookup.lookUpCall('K1ABC'));

  expect(result.record.source).toBe('HamQTH');
});

it('removes the password on signing out', async () => {
  const { lookup, platform } = await createLookupStation('QRZ');

  await lookup.account.signOut();

  expect(platform.secureStore.secrets.has('lookup.password.QRZ')).toBe(false);
});

it.each([
  ['times out', undefined],
  ['is a captive portal', { status: 200, text: '<html><body>Sign in to Wi-Fi</body></html>' }],
])('reports a callbook as unavailable when the reply %s', async (_name, response) => {
  const { lookUpCall, platform } = await createLookupStation('QRZ');
  platform.internet.httpHandlers.set('xmldata.qrz.com', () => response);

  expect((await lookUpCall('K1ABC')).problem).toBe('unavailable');
});

it('reads the full name, entities and coordinates of a QRZ record', async () => {
  const { lookUpCall, platform } = await createLookupStation('QRZ');
  const text = `<QRZDatabase version="1.33" xmlns="http://xmldata.qrz.com"><Callsign>
    <fname>Ren&#233;</fname><name>O&apos;Example</name><country>Canada</country>
    <land>St. Pierre &amp; Miquelon</land><lat>46.78</lat><lon>-56.18</lon><state/>
    </Callsign><Session><Key>0123</Key></Session></QRZDatabase>`;
  platform.internet.httpHandlers.set('xmldata.qrz.com', () => ({ status: 200, text }));

  expect(await lookUpCall('FP5XYZ')).toMatchObject({
    record: { name: "René O'Example", country: 'St. Pierre & Miquelon', state: undefined },
    position: { latitude: 46.78, longitude: -56.18 },
  });
});

it('does not place a station abroad at its home address', async () => {
  const { lookUpCall } = await createLookupStation('QRZ');

  const { record, position } = await lookUpCall('EA8/K1ABC');

  expect([record.name, record.grid, Math.round(position.latitude)]).toEqual([
    'Alex',
    undefined,
    28,
  ]);
});

it('keeps a decoded grid across a restart', async () => {
  const { clock, lookup, platform } = await createLookupStation();

  lookup.learnGrid('K1ABC', 'FN42');
  await clock.advanceTimeMs(100);

  expect(createServices(platform).lookup.getCachedResult('K1ABC').record.grid).toBe('FN42');
});

it.each([
  ['FN42', 'FN42mm'],
  ['EL96', 'EL96'],
  ['RR73', 'FN42mm'],
])('combines the known grid FN42mm with the decoded %s into %s', async (grid, expectedGrid) => {
  const { logbook, lookup } = await createLookupStation();
  await logbook.logQso({ call: 'K1ABC', mode: 'CW', band: '20m', name: 'Alex', grid: 'FN42mm' });

  lookup.learnGrid('K1ABC', grid);

  expect(lookup.getCachedResult('K1ABC').record).toMatchObject({
    name: 'Alex',
    grid: expectedGrid,
  });
});

it('finds a call that is in the log but not in the cache', async () => {
  const { logbook, lookUpCall } = await createLookupStation();
  await logbook.logQso({ call: 'K1ABC', mode: 'CW', band: '20m' });
  await logbook.changeQsos({}, { grid: 'FN42' });

  expect((await lookUpCall('K1ABC')).record).toMatchObject({ grid: 'FN42', source: 'log' });
});

it('adds the name from an imported log to a newer decoded grid', async () => {
  const { logbook, lookup, lookUpCall } = await createLookupStation();
  await logbook.logQso({ call: 'K1ABC', mode: 'CW', band: '20m' });
  await logbook.changeQsos({}, { name: 'Alex', grid: 'FN42' });

  lookup.learnGrid('K1ABC', 'EL96');

  expect((await lookUpCall('K1ABC')).record).toMatchObject({ name: 'Alex', grid: 'EL96' });
});

it('follows a grid that was corrected in the log', async () => {
  const { logbook, lookUpCall } = await createLookupStation();
  await logbook.logQso({ call: 'K1ABC', mode: 'CW', band: '20m', grid: 'NF42' });

  await logbook.changeQsos({}, { grid: 'FN42' });

  expect((await lookUpCall('K1ABC')).record.grid).toBe('FN42');
});

it('evicts old decoded grids before a callbook record', async () => {
  const { clock, lookup, lookUpCall } = await createLookupStation('QRZ');
  await lookUpCall('K1ABC');

  for (let index = 0; index < 12_000; index++) lookup.learnGrid(`W${index}AA`, 'EM12');
  await clock.advanceTimeMs(1_000);

  expect(lookup.getCachedResult('W0AA').record).toBeUndefined();
  expect(lookup.getCachedResult('K1ABC').record.name).toBe('Alex');
});
