import {
  connectCluster,
  createClusterStation,
  createLoggedInStation,
  getSpottedCalls,
  NODE_FORM,
  SETTLE_MS,
} from './clusterStation';

const SPOT_LINE = 'DX de G4XCC:     14238.0  K1ABC        loud                           1432Z\r\n';

/** Connects to a node that sends greeting, then reply after the first line, a byte at a time. */
async function connectToScriptedNode(greeting, reply) {
  const station = await createClusterStation();
  const receivedLines = [];
  await station.platform.internet.createTcpHost('script.example.net').listen(7300, (socket) => {
    const writeText = (text) =>
      Buffer.from(text).forEach((byte) => socket.write(Uint8Array.of(byte)));
    socket.onData((bytes) => {
      if (receivedLines.push(Buffer.from(bytes).toString()) === 1) writeText(reply);
    });
    writeText(greeting);
  });
  await station.cluster.selectNode({ ...NODE_FORM, host: 'script.example.net' });
  return { ...(await connectCluster(station)), receivedLines };
}

it('opens no connection until the operator connects', async () => {
  const { clock, node } = await createClusterStation();

  await clock.advanceTimeMs(60_000);

  expect(node.clientCount).toBe(0);
});

it.each([
  ['DXSpider', 'login: ', 'Hello\r\nDL1XYZ de N0NOD-2  8-Jan-2027 1901Z dxspider >'],
  [
    'AR-Cluster',
    'At the login prompt please enter your amateur radio callsign.\r\nPlease enter your call:  \r\n',
    'DL1XYZ de N0NOD 01-Mar 1434Z arc6>\r\n',
  ],
  [
    'CC Cluster',
    'Please enter your call: \r\nlogin: ',
    'Sorry for the outage\r\nDL1XYZ de N0NOD-1 12-Dec-2014 2133Z   CCC >\r\n'.repeat(2),
  ],
  ['RBN', 'Please enter your call: ', 'DL1XYZ de RBN Relay  19-Mar-2015 20:30Z >'],
])('logs in to %s once and asks for recent spots', async (_software, greeting, reply) => {
  const { receivedLines } = await connectToScriptedNode(greeting, reply);

  expect(receivedLines).toEqual(['DL1XYZ\r\n', 'sh/dx 50\r\n']);
});

it('lists the spots from before the login', async () => {
  const station = await createClusterStation();
  station.node.announceSpot({ call: 'JA1XEE', kilohertz: 14_025, ageMinutes: 5 });

  await connectCluster(station);

  expect(station.spots.store.getState()).toMatchObject([
    { call: 'JA1XEE', at: Date.UTC(2027, 0, 8, 14, 27) },
  ]);
});

it('reads a spot that follows a prompt on the same line', async () => {
  const station = await createLoggedInStation();

  station.node.broadcastText(`DL1XYZ de N0NOD arc6> ${SPOT_LINE}`);
  await station.clock.advanceTimeMs(SETTLE_MS);

  expect(getSpottedCalls(station)).toEqual(['K1ABC']);
});

it('reports a refused login in the words of the node, without retrying', async () => {
  const station = await createClusterStation();
  station.node.isLoginRefused = true;

  await connectCluster(station);

  expect(station.cluster.store.getState()).toEqual({
    status: 'disconnected',
    failure: { code: 'loginRefused', reply: 'Sorry DL1XYZ is an invalid callsign' },
  });
});

it('reports a refusal when the node prompts again', async () => {
  const reply = 'DL1XYZ is not a valid callsign\r\nlogin: ';

  const { cluster } = await connectToScriptedNode('login: ', reply);

  expect(cluster.store.getState().failure.code).toBe('loginRefused');
});

it('times out on a server that shows no login prompt', async () => {
  const { clock, cluster } = await connectToScriptedNode('220 mail service\r\n', '');

  await clock.advanceTimeMs(30_000);

  expect(cluster.store.getState().failure.code).toBe('loginTimeout');
});

it('reports an address that does not answer', async () => {
  const station = await createClusterStation();
  await station.cluster.selectNode({ ...NODE_FORM, host: 'typo.example.net' });

  await connectCluster(station);

  expect(station.cluster.store.getState().failure.code).toBe('unreachable');
});

it.each([
  ['secret', { status: 'connected' }],
  ['wrong', { status: 'disconnected', failure: { code: 'passwordRequired' } }],
  ['', { status: 'disconnected', failure: { code: 'passwordRequired' } }],
])('answers a password prompt with the saved password "%s"', async (password, expectedState) => {
  const station = await createClusterStation();
  station.node.password = 'secret';
  await station.cluster.selectNode({ ...NODE_FORM, password });

  await connectCluster(station);

  expect(station.cluster.store.getState()).toEqual(expectedState);
});

it('asks for the password again when the node closes without a reason after it', async () => {
  const station = await createClusterStation();
  const receivedLines = [];
  await station.platform.internet.createTcpHost('script.example.net').listen(7300, (socket) => {
    socket.onData((bytes) => {
      if (receivedLines.push(Buffer.from(bytes).toString()) === 2) socket.close();
      else socket.write(Buffer.from('password: '));
    });
    socket.write(Buffer.from('login: '));
  });
  await station.cluster.selectNode({ ...NODE_FORM, host: 'script.example.net', password: 'wrong' });

  await connectCluster(station);

  expect(station.cluster.store.getState().failure).toEqual({ code: 'passwordRequired' });
});

it('does not send the password of one node to another', async () => {
  const station = await createClusterStation();
  station.node.password = 'secret';
  await station.cluster.selectNode({ ...NODE_FORM, host: 'other.example.net', password: 'other' });
  await station.cluster.selectNode(NODE_FORM);

  await connectCluster(station);

  expect(station.node.receivedLines).toEqual(['DL1XYZ']);
});

it('reconnects with growing delays to a node that keeps dropping the connection', async () => {
  const { clock, cluster, node } = await createLoggedInStation();
  const delaysSeconds = [];

  for (let dropCount = 0; dropCount < 7; dropCount++) {
    node.dropClients();
    await clock.advanceTimeMs(10);
    const delayMs = await clock.waitUntil(() => cluster.store.getState().status === 'connected');
    delaysSeconds.push(Math.round(delayMs / 1000));
  }

  expect(delaysSeconds).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

it('stays disconnected after the same call logs in elsewhere', async () => {
  const { clock, cluster, node } = await createLoggedInStation();

  node.replaceSession();
  await clock.advanceTimeMs(120_000);

  expect(cluster.store.getState()).toEqual({
    status: 'disconnected',
    failure: { code: 'replaced' },
  });
});

it('is offline without a network, and connects when it returns', async () => {
  const { clock, cluster, platform } = await createLoggedInStation();
  platform.internet.status.setState({ isOnline: false });
  await clock.advanceTimeMs(120_000);
  expect(cluster.store.getState().status).toBe('offline');

  platform.internet.status.setState({ isOnline: true });
  await clock.advanceTimeMs(100);

  expect(cluster.store.getState().status).toBe('connected');
});

it('logs out on disconnect', async () => {
  const { clock, cluster, node } = await createLoggedInStation();

  cluster.disconnect();
  await clock.advanceTimeMs(120_000);

  expect(node.receivedLines).toEqual(['DL1XYZ', 'sh/dx 50', 'bye']);
});

it('leaves no socket open when the operator cancels while connecting', async () => {
  const { clock, cluster, node } = await createClusterStation();

  cluster.connect();
  cluster.disconnect();
  await clock.advanceTimeMs(100);

  expect(node.clientCount).toBe(0);
});

it('sends an empty line after five minutes of silence', async () => {
  const { clock, node } = await createLoggedInStation();

  await clock.advanceTimeMs(300_000);

  expect(node.receivedLines).toEqual(['DL1XYZ', 'sh/dx 50', '']);
});
