import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import {
  Button,
  DetailScreen,
  EmptyState,
  ListCard,
  ListRow,
  Notice,
  ScrollContent,
} from '../../../components';
import { useMacros } from '../../hooks/useTextModes';
import { MAX_MACRO_COUNT } from '../../services/modes/text/Macros';
import type { RootScreenProps } from '../root/routes';

export function MacrosScreen({ navigation, route }: RootScreenProps<'Macros'>): ReactNode {
  const { family } = route.params;
  const macros = useMacros(family);
  const openEditor = (index: number): void => navigation.navigate('MacroEditor', { family, index });
  return (
    <DetailScreen
      title={`${family.toUpperCase()} macros`}
      onBack={navigation.goBack}
      footer={
        macros.length < MAX_MACRO_COUNT ? (
          <Button label="Add macro" icon={Plus} onPress={() => openEditor(macros.length)} />
        ) : (
          <Notice text={`A mode holds ${MAX_MACRO_COUNT} macros. Delete one to add another.`} />
        )
      }
    >
      {macros.length === 0 ? (
        <EmptyState
          icon={MessageSquareText}
          title="No macros"
          message="A macro sends a phrase that you use often with one tap."
        />
      ) : (
        <ScrollContent>
          <ListCard>
            {macros.map(({ label, text }, index) => (
              <ListRow
                key={index}
                label={label}
                description={text}
                onPress={() => openEditor(index)}
              />
            ))}
          </ListCard>
        </ScrollContent>
      )}
    </DetailScreen>
  );
}
