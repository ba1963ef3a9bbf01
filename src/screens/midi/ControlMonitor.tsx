import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import {
  Column,
  createStyles,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Spinner,
  Text,
} from '../../../components';
import { useMidiDevices } from '../../hooks/useMidi';
import { isButtonAction, type MidiActionId } from '../../services/midi/midiActions';
import type { LearnState } from '../../services/midi/MidiLearner';
import { ENCODINGS, formatControl, formatControlSource } from './midiLabels';

interface ControlMonitorProps extends Pick<LearnState, 'binding' | 'value'> {
  actionId: MidiActionId;
}

/** Says what to move, and then shows that control with its live value. */
export function ControlMonitor({ actionId, binding, value }: ControlMonitorProps): ReactNode {
  const hasDevice = useMidiDevices().length > 0;
  if (binding) {
    return (
      <MonitorFrame
        marker={<Icon glyph={ENCODINGS[binding.encoding].icon} color="accent" size={28} />}
        title={formatControl(binding.control)}
        description={formatControlSource(binding.control)}
      >
        <Text variant="heading" color="accent" isMono>
          {value}
        </Text>
      </MonitorFrame>
    );
  }
  if (!hasDevice) {
    return (
      <MonitorFrame
        marker={<Icon glyph={Unplug} color="textSecondary" size={28} />}
        title="No controller"
        description="Connect one by USB or Bluetooth, then move a control."
      />
    );
  }
  return isButtonAction(actionId) ? (
    <MonitorFrame
      marker={<Spinner />}
      title="Press a button"
      description="Press and release a button, pad or pedal on the controller."
    />
  ) : (
    <MonitorFrame
      marker={<Spinner />}
      title="Move a control"
      description="Turn a knob slowly in both directions, slide a fader, or press a button."
    />
  );
}

interface MonitorFrameProps {
  marker: ReactNode;
  title: string;
  description: string;
  children?: ReactNode;
}

function MonitorFrame({ marker, title, description, children }: MonitorFrameProps): ReactNode {
  return (
    <Row gap="lg" style={useStyles().frame}>
      {marker}
      <Column gap="none" aria-live="polite" isFlexible>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: 92,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
  },
}));
