import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  ConfirmSheet,
  DetailScreen,
  FormField,
  Notice,
  Row,
  ScrollContent,
  Section,
  useDisclosure,
  useToast,
} from '../../../components';
import { DiscardGuard } from '../../components/DiscardGuard';
import { useServices } from '../../hooks/useServices';
import { createMacroFormSchema, type Macro } from '../../services/modes/text/Macros';
import { VARIABLE_NAMES, type VariableName } from '../../services/modes/text/messageText';
import type { RootScreenProps } from '../root/routes';

const VARIABLE_LABELS: Record<VariableName, string> = {
  MYCALL: 'My call',
  MYGRID: 'My locator',
  CALL: 'Their call',
  RST: 'Report sent',
  NAME: 'Their name',
};

export function MacroEditorScreen({
  navigation,
  route,
}: RootScreenProps<'MacroEditor'>): ReactNode {
  const { family, index } = route.params;
  const { macros } = useServices();
  const showToast = useToast();
  const deleteConfirmation = useDisclosure();
  const [macro] = useState<Macro | undefined>(() => macros.store.getState()[family][index]);
  const [outcome, setOutcome] = useState<'stored' | 'failed'>();
  const [cursorIndex, setCursorIndex] = useState(Infinity);
  const { control, formState, getValues, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(createMacroFormSchema(family)),
    defaultValues: macro ?? { label: '', text: '' },
  });

  // In an effect, so that DiscardGuard has seen the outcome before the screen closes.
  useEffect(() => {
    if (outcome === 'stored') navigation.goBack();
  }, [outcome, navigation]);

  const storeChange = (change: () => void, message: string): void => {
    try {
      change();
    } catch {
      return setOutcome('failed');
    }
    showToast(message);
    setOutcome('stored');
  };
  const saveMacro = handleSubmit((values) =>
    storeChange(() => macros.saveMacro(family, index, values), 'Macro saved'),
  );
  const insertVariable = (name: VariableName): void => {
    const text = getValues('text');
    const head = `${text.slice(0, cursorIndex).replace(/\S$/, '$& ')}{${name}}`;
    setValue('text', head + text.slice(cursorIndex), { shouldDirty: true, shouldValidate: true });
    setCursorIndex(head.length);
  };

  return (
    <DetailScreen
      title={macro ? 'Edit macro' : 'Add macro'}
      onBack={navigation.goBack}
      footer={
        <>
          {outcome === 'failed' && (
            <Notice
              severity="error"
              text="Couldn’t save the macro. Free some space on the phone and try again."
            />
          )}
          <Button label="Save macro" onPress={() => void saveMacro()} />
        </>
      }
    >
      <ScrollContent>
        <FormField
          control={control}
          name="label"
          label="Button name"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('text')}
        />
        <FormField
          control={control}
          name="text"
          label="Text"
          hint={family === 'cw' ? 'Write a prosign in angle brackets, like <SK>.' : undefined}
          isMono
          multiline
          autoCapitalize={family === 'psk' ? 'none' : 'characters'}
          onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
          style={styles.text}
        />
        <Section title="Insert">
          <Row isWrapping gap="md">
            {VARIABLE_NAMES.map((name) => (
              <Chip
                key={name}
                label={VARIABLE_LABELS[name]}
                icon={Plus}
                onPress={() => insertVariable(name)}
              />
            ))}
          </Row>
          <Notice text="These are filled in from your station and the contact when the macro is sent." />
        </Section>
        {macro && (
          <Button label="Delete macro" variant="destructive" onPress={deleteConfirmation.open} />
        )}
      </ScrollContent>
      {macro && deleteConfirmation.isOpen && (
        <ConfirmSheet
          title={`Delete ${macro.label}?`}
          message="Its button and its text are removed."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => storeChange(() => macros.deleteMacro(family, index), 'Macro deleted')}
          onClose={deleteConfirmation.close}
        />
      )}
      <DiscardGuard hasChanges={formState.isDirty && outcome !== 'stored'} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 112, textAlignVertical: 'top' } });
