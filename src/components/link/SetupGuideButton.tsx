import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components';
import type { ModelName } from '../../services/radio/models';

export function SetupGuideButton({ modelName }: { modelName?: ModelName }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label="How to set up your radio"
      variant="link"
      isCompact
      onPress={() => navigation.navigate('SetupGuide', { modelName })}
    />
  );
}
