import { CodedError } from '../common/CodedError';
import { type ReadableStore, waitForState } from '../common/stores';
import type { PickedFile } from '../platform/Files';
import type { TransmitState } from '../transmit/transmitTypes';
import { decodeText } from './decodeText';

export class FileError extends CodedError<'fileTooLarge' | 'fileUnreadable'> {}

/** Rejects with FileError. Decoding holds the JS thread, so it waits for a transmission to end. */
export async function readFileBytes(
  file: PickedFile,
  maxSizeBytes: number,
  transmitStore: ReadableStore<TransmitState>,
): Promise<Uint8Array> {
  if (file.sizeBytes > maxSizeBytes) {
    throw new FileError(
      'fileTooLarge',
      `${file.name} has ${file.sizeBytes} bytes; the limit is ${maxSizeBytes}`,
    );
  }
  const bytes = await file.readBytes().catch((cause: unknown) => {
    throw new FileError('fileUnreadable', `Could not read ${file.name}`, { cause });
  });
  await waitForState(transmitStore, ({ phase }) => phase === 'idle');
  return bytes;
}

export async function readTextFile(...args: Parameters<typeof readFileBytes>): Promise<string> {
  return decodeText(await readFileBytes(...args));
}
