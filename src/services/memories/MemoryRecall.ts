import { watchStore } from '../common/stores';
import { createDuplexSetting, getShiftHz, type Repeater } from '../controls/Repeater';
import { getToneSetting, normalizeToneSetting } from '../controls/tones';
import type { CoreServices } from '../createCoreServices';
import { isInCoverage, type RadioModel } from '../radio/models';
import { getDuplexShiftHz } from '../radio/RadioState';
import type { ChannelDraft } from './MemoryChannel';
import type { Slot } from './SlotAllocator';

export type RecallProblem =
  'outOfCoverage' | 'modeUnavailable' | 'notTuned' | 'shiftNotSet' | 'toneNotSet';

/** Returns why model cannot tune to channel at all. */
export function findIncompatibility(
  model: RadioModel,
  channel: ChannelDraft,
): RecallProblem | undefined {
  if (!isInCoverage(model, channel.freqHz)) return 'outOfCoverage';
  return model.modes.includes(channel.mode) ? undefined : 'modeUnavailable';
}

interface RecallDependencies extends Pick<
  CoreServices,
  'connection' | 'parameters' | 'transmit' | 'tuning'
> {
  repeater: Repeater;
}

/** Copies between a channel and VFO A. */
export class MemoryRecall {
  /** True from the recall of a receive-only channel until VFO A leaves its frequency. */
  private isReceiveOnly = false;

  constructor(private readonly dependencies: RecallDependencies) {
    const { parameters, transmit } = dependencies;
    transmit.addRefusalCheck(() => (this.isReceiveOnly ? 'receiveOnlyMemory' : undefined));
    watchStore(
      parameters.store,
      (state) => state.frequencyHz,
      () => (this.isReceiveOnly = false),
    );
  }

  createDraftFromVfo(slot: Slot): ChannelDraft {
    const state = this.dependencies.parameters.store.getState();
    return {
      ...slot,
      name: '',
      freqHz: state.frequencyHz,
      mode: state.mode.name,
      isData: state.mode.isData,
      filterNumber: state.mode.filterNumber,
      ...createDuplexSetting(getShiftHz(state)),
      ...normalizeToneSetting(getToneSetting(state)),
    };
  }

  /** Resolves to undefined when the radio has taken every setting of channel. */
  async recallChannel(channel: ChannelDraft): Promise<RecallProblem | undefined> {
    const { connection, repeater, tuning } = this.dependencies;
    const { model } = connection;
    if (!model) return 'notTuned';
    const incompatibility = findIncompatibility(model, channel);
    if (incompatibility) return incompatibility;

    // A receiver needs neither the shift nor a tone that is only transmitted.
    const shiftHz = model.transmitter ? getDuplexShiftHz(channel.duplex, channel.offsetHz) : 0;
    const isToneUnused = !model.transmitter && channel.toneMode === 'tone';
    const writes = Promise.all([
      tuning.tuneTo(channel.freqHz, channel.mode, channel.isData, {
        filterNumber: channel.filterNumber,
      }),
      repeater.setShift(shiftHz),
      repeater.setTone(isToneUnused ? { toneMode: 'off' } : channel),
    ]);
    this.isReceiveOnly = channel.isReceiveOnly ?? false;
    const [isTuned, isShiftSet, isToneSet] = await writes;
    if (!isTuned) return 'notTuned';
    if (!isShiftSet) return 'shiftNotSet';
    return isToneSet ? undefined : 'toneNotSet';
  }
}
