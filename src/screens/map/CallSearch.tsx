import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Card, Column, Field, Icon, IconButton, Notice } from '../../../components';
import { CALLSIGN_FIELD_PROPS } from '../../components/fieldProps';
import { isCallsign } from '../../services/common/formFields';

interface CallSearchProps {
  initialCall: string;
  /** Gives an empty call when the field is cleared. */
  onSearch: (call: string) => void;
}

export function CallSearch({ initialCall, onSearch }: CallSearchProps): ReactNode {
  const [text, setText] = useState(initialCall);
  const [rejectedText, setRejectedText] = useState<string>();

  const submitText = (): void => {
    const call = text.replace(/\s/g, '').toUpperCase();
    if (call === '' || isCallsign(call)) onSearch(call);
    else setRejectedText(text);
  };
  const clearText = (): void => {
    setText('');
    onSearch('');
  };
  return (
    <Column>
      <Field
        {...CALLSIGN_FIELD_PROPS}
        label="Look up a callsign"
        isLabelHidden
        isMono={text !== ''}
        placeholder="Look up a callsign"
        value={text}
        onChangeText={setText}
        enterKeyHint="search"
        onSubmitEditing={submitText}
        selectTextOnFocus
        leading={<Icon glyph={Search} color="textSecondary" size={18} />}
        trailing={
          text !== '' && (
            <IconButton
              label="Clear the search"
              icon={X}
              shape="plain"
              color="textSecondary"
              onPress={clearText}
            />
          )
        }
      />
      {/* The field's own error text would be unreadable over the map. */}
      {text === rejectedText && (
        <Card>
          <Notice severity="error" text="Enter a whole callsign, like K1ABC." />
        </Card>
      )}
    </Column>
  );
}
