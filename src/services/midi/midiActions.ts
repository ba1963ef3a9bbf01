import type { CoreServices } from '../createCoreServices';
import type { TextModeServices } from '../modes/text/createTextModeServices';
import type { RadioModel } from '../radio/models';
import { getRegion } from '../settings/settings';

const RIT_STEP_HZ = 10;
const FILTER_COUNT = 3;

export type MidiTargets = Pick<
  CoreServices,
  'audioPreferences' | 'connection' | 'parameters' | 'settings' | 'transmit' | 'tuning' | 'voice'
> &
  Pick<TextModeServices, 'sendCwMacro'>;

interface StepAction {
  type: 'step';
  applySteps(targets: MidiTargets, stepCount: number): void;
}

/** Moves through a short list, by one item however fast the control is turned. */
interface ChoiceAction {
  type: 'choice';
  selectNext(targets: MidiTargets, direction: 1 | -1): void;
}

export interface LevelAction {
  type: 'level';
  getPercent(targets: MidiTargets): number;
  setPercent(targets: MidiTargets, percent: number): void;
}

interface TriggerAction {
  type: 'trigger';
  trigger(targets: MidiTargets): void;
}

export type MidiAction = (
  StepAction | ChoiceAction | LevelAction | TriggerAction | { type: 'ptt' }
) & {
  needsTransmitter?: boolean;
  /** Set for an action that sends a CW macro. */
  macroIndex?: number;
};

function defineCwMacro(macroIndex: number): MidiAction {
  return {
    type: 'trigger',
    needsTransmitter: true,
    macroIndex,
    trigger: (targets) => targets.sendCwMacro(macroIndex),
  };
}

const ACTIONS = {
  tune: { type: 'step', applySteps: ({ tuning }, stepCount) => tuning.tuneBySteps(stepCount) },
  tuningStep: {
    type: 'choice',
    selectNext: ({ tuning }, direction) => tuning.stepTuningStep(direction),
  },
  band: {
    type: 'choice',
    selectNext: ({ settings, tuning }, direction) =>
      tuning.stepBand(direction, getRegion(settings.getState())),
  },
  mode: { type: 'choice', selectNext: ({ tuning }, direction) => tuning.stepMode(direction) },
  filter: {
    type: 'choice',
    selectNext({ parameters, tuning }, direction) {
      const filterIndex = parameters.store.getState().mode.filterNumber - 1;
      void tuning.setMode({
        filterNumber: ((filterIndex + direction + FILTER_COUNT) % FILTER_COUNT) + 1,
      });
    },
  },
  swapVfos: {
    type: 'trigger',
    trigger: ({ tuning }) => {
      if (!tuning.refuseIfLocked()) void tuning.swapVfos();
    },
  },
  rit: {
    type: 'step',
    needsTransmitter: true,
    applySteps({ parameters, tuning }, stepCount) {
      if (!parameters.store.getState().isRitOn) void parameters.write('isRitOn', true);
      tuning.shiftRitOffset(stepCount * RIT_STEP_HZ);
    },
  },
  clearRit: {
    type: 'trigger',
    needsTransmitter: true,
    trigger({ parameters }) {
      void parameters.write('isRitOn', false);
      void parameters.write('ritOffsetHz', 0);
    },
  },
  volume: {
    type: 'level',
    getPercent: ({ audioPreferences }) => audioPreferences.getState().volumePercent,
    setPercent: ({ audioPreferences }, volumePercent) => audioPreferences.update({ volumePercent }),
  },
  squelch: {
    type: 'level',
    getPercent: ({ parameters }) => parameters.store.getState().squelchPercent,
    setPercent: ({ parameters }, percent) => void parameters.write('squelchPercent', percent),
  },
  rfPower: {
    type: 'level',
    needsTransmitter: true,
    getPercent: ({ parameters }) => parameters.store.getState().rfPowerPercent,
    setPercent: ({ parameters }, percent) => void parameters.write('rfPowerPercent', percent),
  },
  ptt: { type: 'ptt', needsTransmitter: true },
  cwMacro1: defineCwMacro(0),
  cwMacro2: defineCwMacro(1),
  cwMacro3: defineCwMacro(2),
  cwMacro4: defineCwMacro(3),
  cwMacro5: defineCwMacro(4),
  cwMacro6: defineCwMacro(5),
  cwMacro7: defineCwMacro(6),
  cwMacro8: defineCwMacro(7),
  cwMacro9: defineCwMacro(8),
  cwMacro10: defineCwMacro(9),
  cwMacro11: defineCwMacro(10),
  cwMacro12: defineCwMacro(11),
  stopTransmit: {
    type: 'trigger',
    needsTransmitter: true,
    trigger: ({ transmit }) => transmit.stop('stopped'),
  },
} satisfies Record<string, MidiAction>;

export type MidiActionId = keyof typeof ACTIONS;
export const MIDI_ACTIONS: Record<MidiActionId, MidiAction> = ACTIONS;
export const MIDI_ACTION_IDS = Object.keys(ACTIONS) as MidiActionId[];

/** Without a connected model, every action can be mapped. */
export function isActionAvailable(actionId: MidiActionId, model: RadioModel | undefined): boolean {
  return !MIDI_ACTIONS[actionId].needsTransmitter || !model || model.transmitter !== undefined;
}

export function isButtonAction(actionId: MidiActionId): boolean {
  const { type } = MIDI_ACTIONS[actionId];
  return type === 'trigger' || type === 'ptt';
}
