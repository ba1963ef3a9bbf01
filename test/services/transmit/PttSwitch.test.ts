import { createConnectedStation } from '../../../dev/simulation/station';

const ACTIONS = {
  press: ({ ptt }) => ptt.startTouch(),
  slide: ({ ptt }) => ptt.latchTouch(),
  lift: ({ ptt }) => ptt.endTouch(),
  cancel: ({ ptt }) => ptt.cancelTouch(),
  blur: ({ platform }) => platform.lifecycle.setState('unfocused'),
  stop: ({ transmit }) => transmit.stop('stopped'),
};

it.each([
  ['press', true],
  ['press, lift', false],
  ['press, cancel', false],
  ['press, blur', false],
  ['press, slide, lift', true],
  ['press, slide, lift, blur', true],
  ['press, slide, lift, press', false],
  ['press, slide, lift, press, slide', false],
  ['press, stop, slide', false],
])('after %s, transmitting is %s', async (actionNames, expected) => {
  const station = await createConnectedStation();

  for (const name of actionNames.split(', ')) {
    ACTIONS[name](station);
    await station.clock.advanceTimeMs(600);
  }

  expect(station.fakeRadio.isTransmitting).toBe(expected);
});

it.each([
  ['lift, press', true],
  ['lift, press, lift', false],
  ['lift, press, stop', false],
])('after a quick %s during a transmission, transmitting is %s', async (actionNames, expected) => {
  const station = await createConnectedStation();
  ACTIONS.press(station);
  await station.clock.advanceTimeMs(600);

  for (const name of actionNames.split(', ')) ACTIONS[name](station);
  await station.clock.advanceTimeMs(1_500);

  expect(station.fakeRadio.isTransmitting).toBe(expected);
});
