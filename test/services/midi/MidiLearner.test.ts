import { MidiLearner } from '../../../src/services/midi/MidiLearner';

const KNOB = { deviceName: 'Desk controller', type: 'controlChange', channel: 1, number: 16 };
const PAD = { ...KNOB, type: 'note', number: 36 };

function learnValues(actionId, control, values, learner = new MidiLearner(actionId)) {
  for (const value of values) learner.addValue(control, value);
  return learner;
}

it.each([
  [[127, 0], 'button'],
  [[1, 0, 1, 0], 'button'],
  [[60, 61, 62, 63, 64], 'absolute'],
  [[63, 64, 65, 64, 63], 'absolute'],
  [[1, 2, 3, 4, 3, 2, 1, 0], 'absolute'],
  [[1, 1, 1], 'twosComplement'],
  [[1, 1, 2, 1, 127, 127, 127], 'twosComplement'],
  [[65, 65, 65, 63, 63], 'binaryOffset'],
  [[65, 0, 65, 0, 63, 0, 63, 0], 'binaryOffset'],
  [[1, 1, 1, 65, 65], 'signMagnitude'],
])('detects a controller that sends %j as %s', (values, expected) => {
  expect(learnValues('tune', KNOB, values).store.getState().binding.encoding).toBe(expected);
});

it('takes the rotation of a jog wheel, not the note that its touch sends', () => {
  const learner = learnValues('tune', PAD, [127]);
  learnValues('tune', KNOB, [1, 1, 1, 1], learner);

  learner.addValue(PAD, 0);

  expect(learner.store.getState().binding.control).toEqual(KNOB);
});

it('keeps the operator’s choice of encoding', () => {
  const learner = learnValues('tune', KNOB, [1, 1, 1]);
  learner.overrideBinding({ encoding: 'signMagnitude' });

  learner.addValue(KNOB, 1);

  expect(learner.store.getState().binding.encoding).toBe('signMagnitude');
});

it.each([
  ['a fader', KNOB, [10, 11, 12], 'notButton'],
  ['a button that is still down', PAD, [127], 'notReleased'],
  ['a button that was released', PAD, [127, 0], undefined],
])('judges %s for PTT', (_, control, values, expected) => {
  expect(learnValues('ptt', control, values).store.getState().problem).toBe(expected);
});

it('refuses a program change for PTT', () => {
  const learner = new MidiLearner('ptt');
  const control = { deviceName: 'Pedal', type: 'programChange', channel: 1, number: 3 };

  learner.addValue(control, 127);
  learner.addValue(control, 0);

  expect(learner.store.getState().problem).toBe('notReleased');
});
