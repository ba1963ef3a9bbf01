import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { detectEncoding } from './controlEncodings';
import { isButtonAction, type MidiActionId } from './midiActions';
import type { MidiBinding, MidiControl } from './MidiBinding';

/** Enough for a full turn in each direction. */
const MAX_VALUE_COUNT = 512;

export type LearnProblem = 'notButton' | 'notReleased';

export interface LearnState {
  /** Absent until a control has been moved. */
  binding?: MidiBinding;
  /** The latest value of that control. */
  value?: number;
  /** Why binding cannot be saved yet. */
  problem?: LearnProblem;
}

type Overrides = Partial<Pick<MidiBinding, 'encoding' | 'isReversed'>>;

interface Recording {
  control: MidiControl;
  values: number[];
  overrides: Overrides;
}

/** Works out a binding for one action from the control that the operator moves. */
export class MidiLearner {
  readonly store = createStore<LearnState>(() => ({}));
  private recordings: Recording[] = [];
  private selected?: Recording;

  constructor(private readonly actionId: MidiActionId) {}

  addValue(control: MidiControl, value: number): void {
    let recording = this.recordings.find((candidate) => shallow(candidate.control, control));
    if (!recording) {
      // This is the release of a button that was already down, or the first step of a fader.
      if (value === 0) return;
      recording = { control, values: [], overrides: {} };
      this.recordings.push(recording);
    }
    recording.values = [...recording.values, value].slice(-MAX_VALUE_COUNT);
    // A jog wheel also sends a note when it is touched, so the control that has sent most wins.
    const hasSentMost = recording.values.length > (this.selected?.values.length ?? 0);
    if (hasSentMost || isButtonAction(this.actionId)) this.selected = recording;
    this.publishState();
  }

  /** Replaces what was detected with the operator's choice. */
  overrideBinding(overrides: Overrides): void {
    if (this.selected) Object.assign(this.selected.overrides, overrides);
    this.publishState();
  }

  clearRecordings(): void {
    this.recordings = [];
    this.selected = undefined;
    this.publishState();
  }

  private publishState(): void {
    if (!this.selected) return this.store.setState({}, true);
    const { actionId } = this;
    const { control, values, overrides } = this.selected;
    const encoding = detectEncoding(control.type, values);
    const hasReleased = values.includes(0) && control.type !== 'programChange';
    let problem: LearnProblem | undefined;
    if (isButtonAction(actionId) && encoding !== 'button') problem = 'notButton';
    // A button that reports no release cannot hold PTT.
    else if (actionId === 'ptt' && !hasReleased) problem = 'notReleased';
    const binding = { control, actionId, encoding, isReversed: false, ...overrides };
    this.store.setState({ binding, value: values.at(-1), problem });
  }
}
