import Delete from 'lucide-react-native/icons/delete';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Button,
  Column,
  createStyles,
  Grid,
  Icon,
  Notice,
  RADIUS,
  Row,
  Sheet,
  type SheetProps,
  Text,
  Touchable,
} from '../../../components';
import { describeOutOfCoverage, formatFrequency } from '../../components/format';
import { isInCoverage, type RadioModel } from '../../services/radio/models';
import { parseFrequencyHz } from '../../services/radio/parseFrequency';

const KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '.', '0'];
const MAX_ENTRY_LENGTH = 12;
/** A shorter window, as a phone in landscape, has the keys in two rows. */
const MIN_FOUR_ROW_HEIGHT = 520;

interface KeypadSheetProps extends SheetProps {
  title: string;
  currentHz: number;
  /** Returns why frequencyHz is refused, in the operator's words. */
  findProblem: (frequencyHz: number) => string | undefined;
  onSubmit: (frequencyHz: number) => void;
}

export function findCoverageProblem(
  model: RadioModel | undefined,
  frequencyHz: number,
): string | undefined {
  return model && !isInCoverage(model, frequencyHz)
    ? describeOutOfCoverage(model, frequencyHz)
    : undefined;
}

export function KeypadSheet({
  title,
  currentHz,
  findProblem,
  onSubmit,
  onClose,
}: KeypadSheetProps): ReactNode {
  const styles = useStyles();
  const columnCount = useWindowDimensions().height < MIN_FOUR_ROW_HEIGHT ? 6 : 3;
  const [{ text, error }, setEntry] = useState<{ text: string; error?: string }>({ text: '' });

  const submitEntry = (unitHz: number): void => {
    const frequencyHz = parseFrequencyHz(text, unitHz);
    if (frequencyHz === undefined)
      return setEntry({ text, error: 'Enter a frequency, like 14.225 MHz.' });
    const problem = findProblem(frequencyHz);
    if (problem) return setEntry({ text, error: problem });
    onSubmit(frequencyHz);
    onClose();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        <Text
          variant="display"
          align="center"
          isTabular
          color={text ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={1}
          aria-live="polite"
        >
          {text || formatFrequency(currentHz)}
        </Text>
        {error !== undefined && <Notice severity="error" text={error} />}
      </Column>
      <Grid columnCount={columnCount}>
        {KEYS.map((key) => (
          <Touchable
            key={key}
            label={key === '.' ? 'Decimal point' : key}
            onPress={() =>
              setEntry({ text: ((error ? '' : text) + key).slice(0, MAX_ENTRY_LENGTH) })
            }
            style={styles.key}
          >
            <Text variant="heading" weight="medium">
              {key}
            </Text>
          </Touchable>
        ))}
        <Touchable
          label="Delete digit"
          onPress={() => setEntry({ text: text.slice(0, -1) })}
          style={styles.key}
        >
          <Icon glyph={Delete} size={22} />
        </Touchable>
      </Grid>
      <Row>
        <Button
          label="kHz"
          variant="secondary"
          isFlexible
          isDisabled={text === ''}
          onPress={() => submitEntry(1e3)}
        />
        <Button label="MHz" isFlexible isDisabled={text === ''} onPress={() => submitEntry(1e6)} />
      </Row>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  key: {
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceRaised,
  },
}));
