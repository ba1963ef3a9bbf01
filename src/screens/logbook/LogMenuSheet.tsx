import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { Column, ListRow, Sheet, type SheetProps, useToast } from '../../../components';
import { formatInteger } from '../../components/format';
import {
  useExportProgress,
  useImportState,
  useLastExportAt,
  useQsoCount,
} from '../../hooks/useLogbook';
import { useServices } from '../../hooks/useServices';
import type { QsoFilter } from '../../services/logbook/qsoQuery';
import { getUploadFailure } from '../../services/uploads/UploadQueue';
import { describeUploadFailure } from '../uploads/uploadText';
import { formatDay, formatQsoCount } from './qsoText';
import { useExport } from './useExport';

function CheckLotwRow({ onClose }: SheetProps): ReactNode {
  const { checkLotwReport } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const { data: sentCount = 0 } = useQsoCount({ confirmUploadStatus: 'sent' });
  const [isChecking, setIsChecking] = useState(false);
  const checkReport = async (): Promise<void> => {
    setIsChecking(true);
    try {
      const { acceptedCount, waitingCount } = await checkLotwReport();
      const waitingText =
        waitingCount > 0 ? ` ${formatInteger(waitingCount)} not processed yet.` : '';
      showToast(
        `LoTW has accepted ${formatQsoCount(acceptedCount)}.${waitingText}`,
        acceptedCount > 0 ? 'success' : 'info',
      );
    } catch (error) {
      const failure = getUploadFailure(error);
      if (failure === 'credentialsMissing') {
        showToast('Enter your LoTW website login first.', 'info');
        onClose();
        navigation.navigate('LotwSetup');
      } else {
        showToast(describeUploadFailure('lotw', failure), 'error');
      }
    }
    setIsChecking(false);
  };
  return (
    <ListRow
      icon={RefreshCw}
      label="Check LoTW"
      description={
        isChecking ? 'Asking LoTW…' : `${formatQsoCount(sentCount)} sent and not accepted yet`
      }
      isDisabled={isChecking || sentCount === 0}
      onPress={() => void checkReport()}
    />
  );
}

interface LogMenuSheetProps extends SheetProps {
  filter: QsoFilter;
  onSelect: () => void;
  onUpload: () => void;
}

export function LogMenuSheet({
  filter,
  onSelect,
  onUpload,
  onClose,
}: LogMenuSheetProps): ReactNode {
  const { logImporter } = useServices();
  const startExport = useExport();
  const lastExportAt = useLastExportAt();
  const isImporting = useImportState().phase === 'running';
  const isExporting = useExportProgress() !== undefined;
  const { data: totalCount = 0 } = useQsoCount();
  const { data: matchCount = 0 } = useQsoCount(filter);
  const { data: lotwCount = 0 } = useQsoCount({ confirmUploadStatus: 'notSent' });
  const { data: qrzCount = 0 } = useQsoCount({ dbLogUploadStatus: 'notSent' });
  const closeBefore = (action: () => unknown) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet title="Logbook" subtitle={formatQsoCount(totalCount)} onClose={onClose}>
      <Column gap="none">
        <ListRow
          icon={ListChecks}
          label="Select QSOs"
          description="Change, upload, export or delete several"
          isDisabled={matchCount === 0}
          onPress={closeBefore(onSelect)}
        />
        <ListRow
          icon={CloudUpload}
          label="Upload pending QSOs"
          description={`${formatInteger(lotwCount)} for LoTW, ${formatInteger(qrzCount)} for QRZ`}
          isDisabled={totalCount === 0}
          onPress={closeBefore(onUpload)}
        />
        <CheckLotwRow onClose={onClose} />
        <ListRow
          icon={Download}
          label="Import ADIF file"
          description="From any logging program"
          isDisabled={isImporting}
          onPress={closeBefore(() => logImporter.importFile())}
        />
        <ListRow
          icon={Share}
          label="Export all QSOs"
          description={
            lastExportAt
              ? `Last exported ${formatDay(lastExportAt)}`
              : 'Never exported. Keep a copy as a backup.'
          }
          isDisabled={isExporting || totalCount === 0}
          onPress={closeBefore(startExport)}
        />
        {matchCount > 0 && matchCount < totalCount && (
          <ListRow
            icon={ListFilter}
            label="Export filtered QSOs"
            description={formatQsoCount(matchCount)}
            isDisabled={isExporting}
            onPress={closeBefore(() => startExport(filter))}
          />
        )}
      </Column>
    </Sheet>
  );
}
