import { type ReactNode, useState } from 'react';
import { Button, Card, Grid, Section, Slider } from '../../components';
import type { Preview } from './createPreview';
import { FaultSwitch } from './FaultSwitch';

const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const ENCODER_NUMBER = 16;
const FADER_NUMBER = 7;
const PAD_NOTES = [36, 37, 38];

/** A stand-in MIDI controller with an encoder, a fader and three pads. */
export function MidiPanel({ preview }: { preview: Preview }): ReactNode {
  const { midi } = preview.platform;
  const [faderValue, setFaderValue] = useState(64);
  const moveFader = (value: number): void => {
    setFaderValue(value);
    midi.sendBytes([CONTROL_CHANGE, FADER_NUMBER, value]);
  };
  const turnEncoder = (value: number): void =>
    midi.sendBytes([CONTROL_CHANGE, ENCODER_NUMBER, value]);
  return (
    <Section title="MIDI controller">
      <Card>
        <FaultSwitch
          label="Controller plugged in"
          onChange={(isOn) => (isOn ? midi.attachDevice() : midi.detachDevice())}
        />
        <Grid columnCount={2}>
          <Button
            label="Knob left"
            variant="secondary"
            isCompact
            onPress={() => turnEncoder(127)}
          />
          <Button label="Knob right" variant="secondary" isCompact onPress={() => turnEncoder(1)} />
        </Grid>
        <Slider
          label="Fader"
          maximum={127}
          value={faderValue}
          valueText={String(faderValue)}
          onChange={moveFader}
        />
        <Grid columnCount={PAD_NOTES.length}>
          {PAD_NOTES.map((note, index) => (
            <Button
              key={note}
              label={`Pad ${index + 1}`}
              variant="secondary"
              isCompact
              // Without onPress, react-native-web drops a press shorter than 50 ms.
              onPress={() => undefined}
              onPressIn={() => midi.sendBytes([NOTE_ON, note, 127])}
              onPressOut={() => midi.sendBytes([NOTE_ON, note, 0])}
            />
          ))}
        </Grid>
      </Card>
    </Section>
  );
}
