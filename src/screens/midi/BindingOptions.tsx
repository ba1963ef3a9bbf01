import type { ReactNode } from 'react';
import { OptionGrid, Section, SegmentedControl } from '../../../components';
import { CONTROL_ENCODINGS } from '../../services/midi/controlEncodings';
import type { MidiBinding } from '../../services/midi/MidiBinding';
import type { MidiLearner } from '../../services/midi/MidiLearner';
import { ENCODINGS } from './midiLabels';

const ENCODING_OPTIONS = CONTROL_ENCODINGS.map((value) => ({ value, ...ENCODINGS[value] }));
const BUTTON_DIRECTIONS = [
  { value: false, label: 'Up' },
  { value: true, label: 'Down' },
];
const KNOB_DIRECTIONS = [
  { value: false, label: 'Normal' },
  { value: true, label: 'Reversed' },
];

export function BindingOptions({
  binding,
  learner,
}: {
  binding: MidiBinding;
  learner: MidiLearner;
}): ReactNode {
  return (
    <>
      {binding.control.type === 'controlChange' && (
        <Section title="Kind of control">
          <OptionGrid
            label="Kind of control"
            columnCount={3}
            options={ENCODING_OPTIONS}
            value={binding.encoding}
            onChange={(encoding) => learner.overrideBinding({ encoding })}
          />
        </Section>
      )}
      <Section title="Direction">
        <SegmentedControl
          label="Direction"
          options={binding.encoding === 'button' ? BUTTON_DIRECTIONS : KNOB_DIRECTIONS}
          value={binding.isReversed}
          onChange={(isReversed) => learner.overrideBinding({ isReversed })}
        />
      </Section>
    </>
  );
}
