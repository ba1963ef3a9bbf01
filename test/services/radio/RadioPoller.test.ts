import { createToneSignal } from '../../../dev/radio/band/BandSignal';
import { NETWORK_PROFILES } from '../../../dev/simulation/MemoryNetwork';
import {
  connectStation,
  createConnectedStation,
  createStation,
  createTransmittingStation,
} from '../../../dev/simulation/station';
import { recordCommands, recordEvents } from '../../support/events';

const countCommands = (commands, command) => commands.filter((item) => item === command).length;

it('reads the value of every tile within a second of connecting over LTE', async () => {
  const { clock, connection, parameters, platform, profile } = await createStation();
  platform.network.profile = NETWORK_PROFILES.lte;
  await clock.waitForPromise(connection.connect(profile));

  await clock.advanceTimeMs(1_000);

  expect(parameters.capabilities.getState().knownNames).toEqual(
    expect.arrayContaining([
      'mode',
      'filterWidthIndex',
      'agcSpeed',
      'rfPowerPercent',
      'squelchPercent',
      'tunerState',
    ]),
  );
});

it('repeats a refused first read without waiting for its interval', async () => {
  const station = await createStation({ model: 'IC-7610' });
  station.fakeRadio.rig.hasReceiverPrefix = false;

  await connectStation(station);

  expect(station.parameters.capabilities.getState().knownNames).toContain('squelchPercent');
});

it('reads the SWR at least twice a second while transmitting over LTE', async () => {
  const { clock, fakeRadio, platform } = await createTransmittingStation();
  platform.network.profile = NETWORK_PROFILES.lte;
  const commands = recordCommands(fakeRadio);

  await clock.advanceTimeMs(10_000);

  expect(countCommands(commands, '15 12')).toBeGreaterThanOrEqual(20);
});

it('keeps reading the SWR while the power slider is dragged over LTE', async () => {
  const { clock, fakeRadio, parameters, platform } = await createTransmittingStation();
  platform.network.profile = NETWORK_PROFILES.lte;
  const commands = recordCommands(fakeRadio);

  for (let percent = 0; percent < 100; percent++) {
    void parameters.write('rfPowerPercent', percent);
    await clock.advanceTimeMs(40);
  }

  expect(countCommands(commands, '15 12')).toBeGreaterThanOrEqual(4);
});

it('never moves a dragged control back, however slow the replies', async () => {
  const { clock, parameters, platform, tuning } = await createConnectedStation();
  platform.network.profile = { ...NETWORK_PROFILES.lte, delayMs: 200 };
  const shownHz = recordEvents(parameters.store.subscribe, (state) => state.frequencyHz);

  for (let stepIndex = 0; stepIndex < 20; stepIndex++) {
    tuning.tuneBySteps(1);
    void parameters.read('frequencyHz');
    await clock.advanceTimeMs(300);
  }

  expect(shownHz).toEqual([...shownHz].sort());
});

describe('a parameter that the radio refuses to read', () => {
  async function createStationInFm() {
    const station = await createConnectedStation();
    void station.tuning.setMode({ name: 'FM' });
    await station.clock.advanceTimeMs(7_000);
    return station;
  }

  it('is no longer polled', async () => {
    const { clock, fakeRadio } = await createStationInFm();
    const commands = recordCommands(fakeRadio);

    await clock.advanceTimeMs(7_000);

    expect(commands).not.toContain('1A 03');
  });

  it('is read again after a mode change', async () => {
    const { clock, fakeRadio, parameters } = await createStationInFm();

    fakeRadio.rig.pressModeKey('CW');
    await clock.advanceTimeMs(300);

    expect(parameters.store.getState().filterWidthIndex).toBe(9);
  });
});

it('clears the S-meter when the link is lost', async () => {
  const band = { signals: [createToneSignal(14_225_000, 800)], hasNoise: false };
  const { clock, connection, fakeRadio, parameters } = await createConnectedStation({ band });

  fakeRadio.network.isLinkDown = true;
  await clock.waitUntil(() => connection.store.getState().link === 'lost');

  expect(parameters.store.getState().signalDb).toBe(-54);
});
