import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Button, useToast } from '../../../components';
import { formatHertz } from '../../components/format';
import { useServices } from '../../hooks/useServices';
import { useSubscription } from '../../hooks/useSubscription';
import { useIsTuningLocked, useTuningStepHz } from '../../hooks/useTuning';
import { TuningDial } from './TuningDial';

/** The dial of VFO A. While tuning is locked, the button that unlocks it takes its position. */
export function MainDial(): ReactNode {
  const { tuning } = useServices();
  const showToast = useToast();
  const stepHz = useTuningStepHz();
  useSubscription(tuning.onLockedAttempt, () => showToast('Tuning is locked', 'info'));
  if (useIsTuningLocked()) {
    return (
      <Button
        label="Unlock tuning"
        icon={Lock}
        variant="secondary"
        isCompact
        isFlexible
        onPress={() => tuning.preferences.update({ isLocked: false })}
      />
    );
  }
  return (
    <TuningDial
      label="Tuning dial"
      valueText={`Steps of ${formatHertz(stepHz)}`}
      onTurn={(stepCount) => tuning.tuneBySteps(stepCount)}
    />
  );
}
