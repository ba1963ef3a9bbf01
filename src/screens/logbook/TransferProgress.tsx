import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, ProgressBar, Row, SPACING, Text } from '../../../components';
import { formatCount, formatInteger } from '../../components/format';
import { useExportProgress, useImportState } from '../../hooks/useLogbook';
import { useServices } from '../../hooks/useServices';
import { formatQsoCount } from './qsoText';

interface ProgressCardProps {
  title: string;
  detail: string;
  fraction: number;
  onCancel: () => void;
}

function ProgressCard({ title, detail, fraction, onCancel }: ProgressCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row>
        <Column gap="none" isFlexible>
          <Text weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {detail}
          </Text>
        </Column>
        <Button label="Cancel" variant="secondary" isCompact onPress={onCancel} />
      </Row>
      <ProgressBar label={title} fraction={fraction} />
    </Card>
  );
}

/** A running import or export. It is no sheet, because the operator can carry on meanwhile. */
export function TransferProgress(): ReactNode {
  const { logExporter, logImporter } = useServices();
  const importState = useImportState();
  const exportProgress = useExportProgress();
  return (
    <>
      {importState.phase === 'running' && (
        <ProgressCard
          title={`Importing ${importState.fileName}`}
          detail={`${formatCount(importState.recordCount, 'record')} read`}
          fraction={importState.fraction}
          onCancel={() => logImporter.cancelImport()}
        />
      )}
      {exportProgress && (
        <ProgressCard
          title="Exporting"
          detail={`${formatInteger(exportProgress.writtenCount)} of ${formatQsoCount(exportProgress.totalCount)}`}
          fraction={exportProgress.writtenCount / exportProgress.totalCount}
          onCancel={() => logExporter.cancelExport()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
