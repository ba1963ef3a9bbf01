import { useIsFocused, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, EmptyState, IconButton, Screen } from '../../../components';
import { SetupGuideButton } from '../../components/link/SetupGuideButton';
import { useHasSession } from '../../hooks/useConnection';
import { useOpenOperate } from '../../hooks/useOpenOperate';
import { useProfiles } from '../../hooks/useProfiles';
import { RadioDrawing } from './RadioDrawing';
import { RadioList } from './RadioList';

/** In a shorter window the drawing would push the Add button out of view. */
const DRAWING_MIN_WINDOW_HEIGHT = 500;

export function RadiosScreen(): ReactNode {
  const navigation = useNavigation();
  const openOperate = useOpenOperate();
  const isFocused = useIsFocused();
  const profiles = useProfiles();
  const hasSession = useHasSession();
  const hasDrawing = useWindowDimensions().height >= DRAWING_MIN_WINDOW_HEIGHT;
  const addRadio = (): void => navigation.navigate('RadioEditor', {});

  const handleConnected = useEffectEvent(() => isFocused && openOperate());
  useEffect(() => {
    if (hasSession) handleConnected();
  }, [hasSession]);

  if (profiles.length === 0) {
    return (
      <Screen title="Radios">
        <EmptyState
          drawing={hasDrawing && <RadioDrawing width={210} isActive />}
          title="No radio yet"
          message="Add your Icom and Fardial puts it in your hand, at home or away."
        >
          <Button label="Add radio" icon={Plus} onPress={addRadio} />
          <SetupGuideButton />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title="Radios"
      actions={<IconButton label="Add radio" icon={Plus} onPress={addRadio} />}
    >
      <RadioList profiles={profiles} />
    </Screen>
  );
}
