import { useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { MemoryImport } from '../../services/memories/importMemoryCsv';
import { describeMemoryError } from './memoryMessages';

/** The import is running until it has a result or an error message. */
export interface ImportStatus {
  fileName?: string;
  result?: MemoryImport;
  errorMessage?: string;
}

interface MemoryImportFlow {
  status?: ImportStatus;
  startImport: () => void;
  /** Also cancels a running import. */
  closeImport: () => void;
}

export function useMemoryImport(): MemoryImportFlow {
  const { memoryTransfer, platform } = useServices();
  const [status, setStatus] = useState<ImportStatus>();
  const controllerRef = useRef<AbortController>(undefined);

  const pickAndImportFile = async (): Promise<void> => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let fileName: string | undefined;
    try {
      const file = await platform.files.pickFile();
      if (!file) return;
      fileName = file.name;
      setStatus({ fileName });
      setStatus({ fileName, result: await memoryTransfer.importFile(file, { signal }) });
    } catch (error) {
      if (!signal.aborted) setStatus({ fileName, errorMessage: describeMemoryError(error) });
    }
  };
  const closeImport = (): void => {
    controllerRef.current?.abort();
    setStatus(undefined);
  };
  return { status, startImport: () => void pickAndImportFile(), closeImport };
}
