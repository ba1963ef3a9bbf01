import { useToast } from '../../../components';
import { useServices } from '../../hooks/useServices';
import type { QsoFilter } from '../../services/logbook/qsoQuery';

/** Returns a function that starts an export and reports its failure. */
export function useExport(): (filter?: QsoFilter) => void {
  const { logExporter } = useServices();
  const showToast = useToast();
  return (filter) => {
    logExporter
      .exportQsos(filter)
      .catch(() => showToast('Couldn’t export. The phone’s storage may be full.', 'error'));
  };
}
