import { type ReactNode, useState } from 'react';
import {
  Button,
  Column,
  Grid,
  Notice,
  Row,
  Sheet,
  type SheetProps,
  Spinner,
  Text,
  Tile,
} from '../../../components';
import { formatCount, formatInteger } from '../../components/format';
import type { MemoryImport, SkippedRecord } from '../../services/memories/importMemoryCsv';
import { MAX_CHANNEL_NUMBER, MAX_NAME_LENGTH } from '../../services/memories/MemoryChannel';
import { describeSkippedRecord } from './memoryMessages';
import type { ImportStatus } from './useMemoryImport';

const SKIPPED_PAGE_SIZE = 20;

interface MemoryImportSheetProps extends SheetProps {
  status: ImportStatus;
  onRetry: () => void;
}

export function MemoryImportSheet({ status, onRetry, onClose }: MemoryImportSheetProps): ReactNode {
  const { fileName, result, errorMessage } = status;
  if (errorMessage) {
    return (
      <Sheet title="Nothing was imported" subtitle={fileName} onClose={onClose}>
        <Notice severity="error" text={errorMessage} />
        <Button label="Choose another file" onPress={onRetry} />
      </Sheet>
    );
  }
  if (result) {
    return (
      <Sheet title="Import finished" subtitle={fileName} onClose={onClose}>
        <ImportSummary {...result} />
        <Button label="Done" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Importing memories" subtitle={fileName} onClose={onClose}>
      <Row>
        <Spinner />
        <Text color="textSecondary">Reading the file…</Text>
      </Row>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

function ImportSummary({
  records,
  skippedRecords,
  duplicateCount,
  shortenedNameCount,
  renumberedCount,
}: MemoryImport): ReactNode {
  const groups = [...new Set(records.map(({ group }) => group))];
  const receiveOnlyCount = records.filter(({ isReceiveOnly }) => isReceiveOnly).length;
  return (
    <>
      <Grid columnCount={3}>
        <Tile label="Added" value={formatInteger(records.length)} color="success" />
        <Tile label="Duplicates" value={formatInteger(duplicateCount)} />
        <Tile
          label="Skipped"
          value={formatInteger(skippedRecords.length)}
          color={skippedRecords.length > 0 ? 'accent' : 'text'}
        />
      </Grid>
      {records.length > 0 && (
        <Column>
          <Notice
            severity="success"
            text={
              groups.length === 1
                ? `Added to the group “${groups[0]}”.`
                : `Added to ${groups.length} groups.`
            }
          />
          {receiveOnlyCount > 0 && (
            <Notice
              text={`${formatCount(receiveOnlyCount, 'channel')} marked receive only, as in the file.`}
            />
          )}
          {shortenedNameCount > 0 && (
            <Notice
              text={`${formatCount(shortenedNameCount, 'name')} shortened to ${MAX_NAME_LENGTH} characters.`}
            />
          )}
          {renumberedCount > 0 && (
            <Notice
              text={`${formatCount(renumberedCount, 'channel')} renumbered: the number was taken or outside 1–${MAX_CHANNEL_NUMBER}.`}
            />
          )}
        </Column>
      )}
      {skippedRecords.length > 0 && <SkippedRecords records={skippedRecords} />}
    </>
  );
}

function SkippedRecords({ records }: { records: SkippedRecord[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(SKIPPED_PAGE_SIZE);
  return (
    <Column gap="md">
      {records.slice(0, visibleCount).map((record) => (
        <Column key={record.rowNumber} gap="none" accessible>
          <Text variant="caption" weight="semibold" numberOfLines={1}>
            {`Row ${record.rowNumber}${record.name && ` · ${record.name}`}`}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {describeSkippedRecord(record)}
          </Text>
        </Column>
      ))}
      {records.length > visibleCount && (
        <Button
          label="Show more skipped rows"
          variant="secondary"
          isCompact
          onPress={() => setVisibleCount(2 * visibleCount)}
        />
      )}
    </Column>
  );
}
