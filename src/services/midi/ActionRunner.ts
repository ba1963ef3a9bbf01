import { clamp } from '../common/numbers';
import { decodeStepCount } from './controlEncodings';
import { isActionAvailable, type LevelAction, MIDI_ACTIONS, type MidiTargets } from './midiActions';
import type { MidiBinding } from './MidiBinding';
import { MAX_MIDI_VALUE } from './MidiParser';

const PERCENT_PER_ENCODER_STEP = 1;
const PERCENT_PER_BUTTON_PRESS = 5;
/** A fader that steps through a list needs this much travel for each item. */
const VALUES_PER_CHOICE = 8;
const MAX_RF_POWER_JUMP_PERCENT = 10;

/** Carries out the action of a binding for each value that its control sends. */
export class ActionRunner {
  private readonly previousValues = new WeakMap<MidiBinding, number>();
  /** The PTT button that is down. It stays set after a safety release, until the button is let go. */
  private heldPtt?: { binding: MidiBinding; deviceId: number };

  constructor(private readonly targets: MidiTargets) {}

  handleValue(binding: MidiBinding, value: number, deviceId: number): void {
    const { targets } = this;
    const action = MIDI_ACTIONS[binding.actionId];
    const stepCount = this.countSteps(binding, value) * (binding.isReversed ? -1 : 1);
    this.previousValues.set(binding, value);
    if (value === 0 && binding === this.heldPtt?.binding) return this.releasePtt();
    if (!isActionAvailable(binding.actionId, targets.connection.model)) return;

    if (action.type === 'level' && binding.encoding === 'absolute')
      return this.moveFader(action, binding, value);
    if (stepCount === 0) return;
    switch (action.type) {
      case 'step':
        return action.applySteps(targets, stepCount);
      case 'choice':
        return action.selectNext(targets, stepCount > 0 ? 1 : -1);
      case 'level': {
        const stepPercent =
          binding.encoding === 'button' ? PERCENT_PER_BUTTON_PRESS : PERCENT_PER_ENCODER_STEP;
        return action.setPercent(
          targets,
          clamp(action.getPercent(targets) + stepCount * stepPercent, 0, 100),
        );
      }
      case 'trigger':
        return action.trigger(targets);
      case 'ptt':
        return this.pressPtt(binding, deviceId);
    }
  }

  releasePtt(): void {
    this.heldPtt = undefined;
    this.targets.voice.finishTalking('midi');
  }

  handleDetach(deviceId: number): void {
    const { transmit } = this.targets;
    if (this.heldPtt?.deviceId !== deviceId) return;
    this.heldPtt = undefined;
    if (transmit.store.getState().owner === 'midi') transmit.stop('ownerDisconnected');
  }

  private pressPtt(binding: MidiBinding, deviceId: number): void {
    if (binding === this.heldPtt?.binding) return;
    this.heldPtt = { binding, deviceId };
    this.targets.voice.startTalking('midi');
  }

  private countSteps(binding: MidiBinding, value: number): number {
    const { actionId, encoding } = binding;
    if (encoding === 'button') return Math.sign(value);
    if (encoding !== 'absolute') return decodeStepCount(encoding, value);
    const valuesPerStep = MIDI_ACTIONS[actionId].type === 'choice' ? VALUES_PER_CHOICE : 1;
    const previousValue = this.previousValues.get(binding) ?? value;
    return Math.floor(value / valuesPerStep) - Math.floor(previousValue / valuesPerStep);
  }

  private moveFader(
    action: LevelAction,
    { actionId, isReversed }: MidiBinding,
    value: number,
  ): void {
    const percent = Math.round(
      (100 * (isReversed ? MAX_MIDI_VALUE - value : value)) / MAX_MIDI_VALUE,
    );
    const increasePercent = percent - action.getPercent(this.targets);
    // A fader left at the top must first come down to the set power, not jump to full power.
    if (actionId === 'rfPower' && increasePercent > MAX_RF_POWER_JUMP_PERCENT) return;
    action.setPercent(this.targets, percent);
  }
}
