import { REGISTER } from '../../../dev/radio/rigSpecifications';
import { createConnectedStation, createStation } from '../../../dev/simulation/station';
import { createServices } from '../../../src/services/createServices';
import {
  createChannelForm,
  createChannelFormSchema,
} from '../../../src/services/memories/channelForm';
import { recordEvents } from '../../support/events';

const SIMPLEX = {
  group: 'General',
  number: 1,
  name: '',
  freqHz: 145_500_000,
  mode: 'FM',
  isData: false,
  filterNumber: 1,
  duplex: 'simplex',
  offsetHz: 0,
  toneMode: 'off',
};
const REPEATER = {
  ...SIMPLEX,
  freqHz: 145_650_000,
  duplex: 'minus',
  offsetHz: 600_000,
  toneMode: 'tone',
  toneHz: 123,
};

const recallChannel = ({ clock, memoryRecall }, channel) =>
  clock.waitForPromise(memoryRecall.recallChannel(channel));

function importFile({ clock, memoryTransfer }, content) {
  const bytes = Buffer.from(content);
  return clock.waitForPromise(
    memoryTransfer.importFile({
      name: 'trip.csv',
      sizeBytes: bytes.length,
      readBytes: async () => bytes,
    }),
  );
}

describe('recall', () => {
  it.each([
    ['IC-705', REPEATER, 145_050_000],
    ['IC-9700', REPEATER, 145_050_000],
    ['IC-7300', { ...REPEATER, freqHz: 29_660_000, offsetHz: 100_000 }, 29_560_000],
    ['IC-7610', { ...REPEATER, freqHz: 29_660_000, offsetHz: 100_000 }, 29_560_000],
  ])(
    'sets the shift and tone of a repeater on an %s',
    async (model, channel, transmitFrequencyHz) => {
      const station = await createConnectedStation({ model });
      const { rig } = station.fakeRadio;

      await recallChannel(station, channel);

      expect(rig).toMatchObject({ mainVfo: { frequencyHz: channel.freqHz }, transmitFrequencyHz });
      expect(
        [REGISTER.tone, REGISTER.toneFrequency].map((name) => rig.registers.getValue(name)),
      ).toEqual([1, 1_230]);
    },
  );

  it('clears the previous shift and tone for a simplex channel', async () => {
    const station = await createConnectedStation();
    const { rig } = station.fakeRadio;
    void recallChannel(station, REPEATER);

    await recallChannel(station, SIMPLEX);

    expect([rig.transmitFrequencyHz, rig.registers.getValue(REGISTER.tone)]).toEqual([
      145_500_000, 0,
    ]);
  });

  it.each([
    ['IC-R8600', undefined, REPEATER],
    ['IC-7610', 'outOfCoverage', REPEATER],
    ['IC-9700', 'modeUnavailable', { ...SIMPLEX, mode: 'WFM' }],
    [
      'IC-7610',
      'toneNotSet',
      { ...SIMPLEX, freqHz: 29_600_000, toneMode: 'dtcs', dtcs: { code: 23, polarity: 'NN' } },
    ],
  ])('on an %s reports the problem %s', async (model, expected, channel) => {
    expect(await recallChannel(await createConnectedStation({ model }), channel)).toBe(expected);
  });

  it('gives the same channel when it is added from the VFO', async () => {
    const station = await createConnectedStation();
    await recallChannel(station, REPEATER);

    expect(station.memoryRecall.createDraftFromVfo({ group: 'General', number: 1 })).toEqual(
      REPEATER,
    );
  });
});

describe('after the recall of a receive-only channel', () => {
  let station;
  beforeEach(async () => {
    station = await createConnectedStation();
    await recallChannel(station, { ...SIMPLEX, isReceiveOnly: true });
  });

  it('refuses PTT', () => {
    expect(station.voice.startTalking()).toBe('receiveOnlyMemory');
  });

  it('allows PTT on another frequency', () => {
    station.tuning.tuneBySteps(250);

    expect(station.voice.startTalking()).toBeUndefined();
  });

  it('allows PTT on an ordinary channel of the same frequency', async () => {
    await recallChannel(station, SIMPLEX);

    expect(station.voice.startTalking()).toBeUndefined();
  });
});

describe('the saved channels', () => {
  let station;
  const getGroups = () => station.memories.store.getState().map(({ group }) => group);
  beforeEach(async () => {
    station = await createStation();
    station.memories.saveChannel(REPEATER);
    station.memories.saveChannel({ ...SIMPLEX, group: 'Club' });
  });

  it('survive a restart', () => {
    expect(createServices(station.platform).memories.store.getState()).toMatchObject([
      REPEATER,
      { group: 'Club' },
    ]);
  });

  it('refuse a second channel with the same number', () => {
    expect(() => station.memories.saveChannel(SIMPLEX)).toThrow(
      'number 1 of group General is in use',
    );
  });

  it('move with a renamed group', () => {
    station.memories.renameGroup('Club', 'Contest');

    expect(getGroups()).toEqual(['General', 'Contest']);
  });

  it('go with a deleted group', () => {
    station.memories.deleteGroup('Club');

    expect(getGroups()).toEqual(['General']);
  });

  it('gain a group with the name of an imported file', async () => {
    await importFile(station, 'Frequency,Mode\n7.1,LSB');

    expect(getGroups()).toEqual(['General', 'Club', 'trip']);
  });

  it.each([
    ['fileTooLarge', 'x'.repeat(5_000_001)],
    ['memoriesFull', `Frequency,Mode\n${'7.1,LSB\n'.repeat(4_999)}`],
  ])('stay as they are after the import error %s', async (code, content) => {
    await expect(importFile(station, content)).rejects.toMatchObject({ code });

    expect(getGroups()).toEqual(['General', 'Club']);
  });

  it('reach another phone through the share sheet', async () => {
    const sharedFiles = recordEvents(station.platform.files.onShare);
    await station.clock.waitForPromise(
      station.memoryTransfer.exportChannels(station.memories.store.getState()),
    );

    const { records } = await importFile(
      await createStation(),
      Buffer.concat(sharedFiles[0].chunks),
    );

    expect(records).toEqual([REPEATER, { ...SIMPLEX, group: 'Club' }]);
  });

  it.each([
    [{ number: '1' }, 'Already used in this group.'],
    [{ number: '100' }, 'Use 1 to 99.'],
    [{ frequency: '145500' }, 'Enter 0.01 to 3000 MHz, like 145.500.'],
    [{ duplex: 'minus', offset: '' }, 'Enter the offset in MHz, like 0.600.'],
  ])('are protected from the form values %j', (values, message) => {
    const form = { ...createChannelForm({ ...SIMPLEX, number: 2 }), ...values };

    expect(createChannelFormSchema(station.memories).safeParse(form).error.issues).toMatchObject([
      { message },
    ]);
  });
});
