import { WifiBinder } from '../../../src/services/device/WifiBinder';

function createRouting(subnet) {
  return {
    isBound: false,
    getSecondaryWifiSubnet: () => subnet,
    setBoundToSecondaryWifi(isBound) {
      this.isBound = isBound;
    },
  };
}

it.each([
  ['192.168.59.1', '192.168.59.2/24', true],
  ['192.168.60.1', '192.168.59.2/24', false],
  ['shack.example.net', '192.168.59.2/24', false],
  ['192.168.59.1', null, false],
])('for host %s and secondary Wi-Fi %s, binding is %s', async (host, subnet, expected) => {
  const routing = createRouting(subnet);

  const wasBound = await new WifiBinder(routing).openSocketTo(host, async () => routing.isBound);

  expect(wasBound).toBe(expected);
});

it('stays bound while another socket is still opening', async () => {
  const routing = createRouting('192.168.59.2/24');
  const binder = new WifiBinder(routing);
  void binder.openSocketTo('192.168.59.1', () => new Promise(() => undefined));

  await binder.openSocketTo('192.168.59.1', async () => undefined);

  expect(routing.isBound).toBe(true);
});

it('unbinds the process when the socket fails to open', async () => {
  const routing = createRouting('192.168.59.2/24');

  await new WifiBinder(routing)
    .openSocketTo('192.168.59.1', () => Promise.reject(new Error('Address in use')))
    .catch(() => undefined);

  expect(routing.isBound).toBe(false);
});
