import { createStation } from '../../../dev/simulation/station';
import { createAdifRecord, DRAFT, importContent, listField } from './logbookSupport';

const DESTINATION = { udpHost: '192.0.2.50', udpPort: 2333 };

async function createForwardingStation(isEnabled = true) {
  const station = await createStation();
  const datagrams = [];
  await station.platform.network
    .createHost(DESTINATION.udpHost)
    .openSocket((bytes) => datagrams.push(Buffer.from(bytes).toString()), DESTINATION.udpPort);
  station.logForwarder.preferences.update({ ...DESTINATION, format: 'adif', isEnabled });
  return { ...station, datagrams };
}

it('sends a new QSO as one ADIF record, and marks it as forwarded', async () => {
  const station = await createForwardingStation();

  await station.logbook.logQso(DRAFT);
  await station.clock.advanceTimeMs(100);

  expect(station.datagrams).toEqual([
    expect.stringMatching(/^<CALL:5>K1ABC <QSO_DATE:8>20270108 .*<EOR>$/),
  ]);
  expect(await listField(station, 'udpForwarded')).toEqual([true]);
});

it('sends nothing while it is off', async () => {
  const { clock, datagrams, logbook } = await createForwardingStation(false);

  await logbook.logQso(DRAFT);
  await clock.advanceTimeMs(100);

  expect(datagrams).toEqual([]);
});

it('does not send imported QSOs', async () => {
  const station = await createForwardingStation();

  await importContent(station, createAdifRecord());
  await station.clock.advanceTimeMs(100);

  expect(station.datagrams).toEqual([]);
});
