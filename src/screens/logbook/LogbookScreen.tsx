import { useIsFocused, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useState } from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  Spinner,
  useDisclosure,
} from '../../../components';
import { formatInteger } from '../../components/format';
import { UnloggedQsoRow } from '../../components/UnloggedQsoRow';
import { useImportState, useQsoCount } from '../../hooks/useLogbook';
import { useServices } from '../../hooks/useServices';
import { NEWEST_FIRST, type QsoFilter } from '../../services/logbook/qsoQuery';
import { UPLOAD_SERVICES } from '../../services/uploads/UploadProvider';
import { UploadBanner } from '../uploads/UploadBanner';
import { UploadSheet } from '../uploads/UploadSheet';
import { ImportSheet } from './ImportSheet';
import { LogMenuSheet } from './LogMenuSheet';
import { QsoList } from './QsoList';
import { READ_FAILURE_TEXT } from './qsoText';
import { QueryBar } from './QueryBar';
import { SelectionBar } from './SelectionBar';
import { TransferProgress } from './TransferProgress';
import { useSelection } from './useSelection';

function EmptyLog({ onAdd }: { onAdd: () => void }): ReactNode {
  const { logImporter } = useServices();
  const { isPending, isError, refetch } = useQsoCount();
  const isImporting = useImportState().phase === 'running';
  if (isPending) return <Spinner />;
  if (isError) {
    return (
      <EmptyState icon={TriangleAlert} title="Couldn’t open the log" message={READ_FAILURE_TEXT}>
        <Button label="Try again" onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={BookOpen}
      title="No QSOs yet"
      message="Log your first contact, or bring your log from any other program."
    >
      <Button
        label="Import ADIF file"
        isDisabled={isImporting}
        onPress={() => void logImporter.importFile()}
      />
      <Button label="Add a QSO" variant="link" onPress={onAdd} />
    </EmptyState>
  );
}

export function LogbookScreen(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const menu = useDisclosure();
  const uploadSheet = useDisclosure();
  const [filter, setFilter] = useState<QsoFilter>({});
  const [sort, setSort] = useState(NEWEST_FIRST);
  const [resetCount, setResetCount] = useState(0);
  const selection = useSelection(filter);
  const { data: totalCount = 0 } = useQsoCount();
  const { data: matchCount = totalCount } = useQsoCount(filter);
  const { data: selectedCount = 0 } = useQsoCount(selection.filter);

  const changeFilter = useCallback(
    (changes: QsoFilter) => setFilter((current) => ({ ...current, ...changes })),
    [],
  );
  const resetFilter = (): void => {
    setFilter({});
    setResetCount(resetCount + 1);
  };
  const addQso = (): void => navigation.navigate('QsoEditor', {});

  return (
    <Screen
      title={selection.isActive ? `${formatInteger(selectedCount)} selected` : 'Logbook'}
      actions={
        selection.isActive ? (
          <IconButton label="End selection" icon={X} onPress={selection.endSelection} />
        ) : (
          <>
            <IconButton label="Logbook menu" icon={Ellipsis} onPress={menu.open} />
            <IconButton label="Add QSO" icon={Plus} onPress={addQso} />
          </>
        )
      }
    >
      {totalCount > 0 && (
        <QueryBar
          key={resetCount}
          totalCount={totalCount}
          sort={sort}
          filter={filter}
          onChange={changeFilter}
          onSort={setSort}
        />
      )}
      <UnloggedQsoRow />
      <TransferProgress />
      {UPLOAD_SERVICES.map((service) => (
        <UploadBanner key={service} service={service} />
      ))}
      {totalCount === 0 && <EmptyLog onAdd={addQso} />}
      {totalCount > 0 && matchCount === 0 && (
        <EmptyState
          icon={SearchX}
          title="No QSOs match"
          message="The search covers callsign, name, locator, state, country and comment."
        >
          <Button label="Show all QSOs" variant="secondary" onPress={resetFilter} />
        </EmptyState>
      )}
      {matchCount > 0 && (
        <QsoList
          key={JSON.stringify([filter, sort])}
          filter={filter}
          sort={sort}
          selection={selection}
          matchCount={matchCount}
        />
      )}
      {/* Neither a sheet nor the back button may act while another tab is in use. */}
      {isFocused && selection.isActive && (
        <SelectionBar
          selection={selection}
          qsoCount={selectedCount}
          isComplete={selectedCount >= matchCount}
        />
      )}
      {isFocused && <ImportSheet />}
      {menu.isOpen && (
        <LogMenuSheet
          filter={filter}
          onSelect={() => selection.selectAll(false)}
          onUpload={uploadSheet.open}
          onClose={menu.close}
        />
      )}
      {uploadSheet.isOpen && <UploadSheet onClose={uploadSheet.close} />}
    </Screen>
  );
}
