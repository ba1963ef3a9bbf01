import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import {
  Button,
  Column,
  Grid,
  Icon,
  Notice,
  Sheet,
  Text,
  useDisclosure,
} from '../../../components';
import { formatInteger } from '../../components/format';
import { useImportState } from '../../hooks/useLogbook';
import { useServices } from '../../hooks/useServices';
import { MAX_VALUE_LENGTH } from '../../services/logbook/adif/AdifReader';
import type { EssentialFieldName } from '../../services/logbook/adif/AdifRecord';
import type { RecordProblem } from '../../services/logbook/adif/readQsoRecord';
import type { ImportFailure, ImportSummary } from '../../services/logbook/LogImporter';
import { CountTile } from './CountTile';

const INITIAL_EXPLANATION_COUNT = 3;

const FAILURE_TEXTS: Record<ImportFailure, string> = {
  notAdif: 'This isn’t an ADIF file. In your logging program, export the log as ADIF (.adi).',
  fileTooLarge: 'This file is larger than 100 MB. Export your log in parts, and import each one.',
  fileUnreadable: 'The file couldn’t be opened. Copy it to this phone and try again.',
  writeFailed: 'The QSOs couldn’t be saved. The phone’s storage may be full.',
};

const FIELD_WORDS: Record<EssentialFieldName, string> = {
  CALL: 'callsign',
  QSO_DATE: 'date',
  TIME_ON: 'time',
  MODE: 'mode',
  BAND: 'band',
  FREQ: 'frequency',
};

function describeProblem(problem: RecordProblem): string {
  if (problem.reason === 'missingEnd') return 'The record is cut off: it has no <EOR>.';
  if (problem.reason === 'valueTooLong')
    return `The field ${problem.fieldName} is longer than ${formatInteger(MAX_VALUE_LENGTH)} characters.`;
  const word = FIELD_WORDS[problem.fieldName];
  if (problem.reason === 'invalidValue')
    return `The ${word} “${problem.value}” is not a real ${word}.`;
  if (problem.reason === 'wrongLength')
    return `The ${word} doesn’t have the length that its tag states.`;
  return `It has no ${problem.fieldName === 'BAND' ? 'band or frequency' : word}.`;
}

function Summary({
  addedCount,
  duplicateCount,
  skippedCount,
  skippedRecords,
}: ImportSummary): ReactNode {
  const fullList = useDisclosure();
  const shownRecords = fullList.isOpen
    ? skippedRecords
    : skippedRecords.slice(0, INITIAL_EXPLANATION_COUNT);
  const hiddenCount = skippedCount - shownRecords.length;
  return (
    <>
      <Grid columnCount={3}>
        <CountTile label="Added" count={addedCount} color="success" />
        <CountTile label="Already logged" count={duplicateCount} />
        <CountTile label="Skipped" count={skippedCount} color="accent" />
      </Grid>
      {shownRecords.map((record) => (
        <Column key={record.recordNumber} gap="none">
          <Text variant="caption" weight="semibold" numberOfLines={1}>
            Record {formatInteger(record.recordNumber)}
            {record.call && ` · ${record.call}`}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {describeProblem(record)}
          </Text>
        </Column>
      ))}
      {hiddenCount > 0 && !fullList.isOpen && (
        <Button label="Show more" variant="link" isCompact onPress={fullList.open} />
      )}
      {hiddenCount > 0 && fullList.isOpen && (
        <Notice text={`And ${formatInteger(hiddenCount)} more.`} />
      )}
    </>
  );
}

/** Shows the outcome of an import. */
export function ImportSheet(): ReactNode {
  const { logImporter } = useServices();
  const state = useImportState();
  const dismissResult = (): void => logImporter.dismissResult();
  if (state.phase === 'finished') {
    return (
      <Sheet
        title="Import finished"
        subtitle={state.fileName}
        accessory={<Icon glyph={CircleCheck} color="success" />}
        onClose={dismissResult}
      >
        <Summary {...state.summary} />
        <Button label="Done" onPress={dismissResult} />
      </Sheet>
    );
  }
  return (
    state.phase === 'failed' && (
      <Sheet title="Nothing was imported" subtitle={state.fileName} onClose={dismissResult}>
        <Notice severity="error" text={FAILURE_TEXTS[state.failure]} />
        <Button label="Choose a file" onPress={() => void logImporter.importFile()} />
      </Sheet>
    )
  );
}
