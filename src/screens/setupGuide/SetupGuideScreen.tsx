import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  Column,
  createStyles,
  DetailScreen,
  ListCard,
  Notice,
  RADIUS,
  Row,
  ScrollContent,
  Section,
  SPACING,
  Text,
} from '../../../components';
import { ModelPicker } from '../../components/link/ModelPicker';
import { MODEL_NAMES, MODELS } from '../../services/radio/models';
import type { RootScreenProps } from '../root/routes';
import { RemoteAccessCards } from './RemoteAccessCards';
import { SETUP_STEPS, type SetupStep } from './setupSteps';

function StepRow({ step, number }: { step: SetupStep; number: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible align="flex-start" gap="md" style={styles.step}>
      <View style={styles.number}>
        <Text variant="caption" weight="semibold" color="accent">
          {number}
        </Text>
      </View>
      <Column gap="xs" isFlexible>
        <Text weight="semibold">{step.title}</Text>
        {step.menuPath !== undefined && (
          <Text variant="label" weight="medium" color="accent">
            {step.menuPath}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {step.text}
        </Text>
      </Column>
    </Row>
  );
}

export function SetupGuideScreen({ navigation, route }: RootScreenProps<'SetupGuide'>): ReactNode {
  const [modelName, setModelName] = useState(route.params.modelName ?? MODEL_NAMES[0]);
  return (
    <DetailScreen title="Set up your radio" onBack={navigation.goBack}>
      <ScrollContent>
        <ModelPicker value={modelName} onChange={setModelName} />
        <Section title={`On the ${modelName}`}>
          <ListCard>
            {SETUP_STEPS[modelName].map((step, index) => (
              <StepRow key={step.title} step={step} number={index + 1} />
            ))}
          </ListCard>
        </Section>
        <Section title="Away from home">
          {MODELS[modelName].connection === 'network' ? (
            <RemoteAccessCards />
          ) : (
            <Notice
              text={`The ${modelName} has no network interface, so it can’t be reached over the Internet.`}
            />
          )}
        </Section>
      </ScrollContent>
    </DetailScreen>
  );
}

const useStyles = createStyles((colors) => ({
  step: { paddingVertical: SPACING.lg },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceRaised,
  },
}));
