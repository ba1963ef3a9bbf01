import type { PickedFile } from '../../src/services/platform/Files';
import type { MemoryFiles } from '../simulation/MemoryFiles';

function pickBrowserFile(): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file && {
          name: file.name,
          sizeBytes: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        },
      );
    };
    input.click();
  });
}

/** Uses the browser's file dialog as the picker, and a download as the share sheet. */
export function connectBrowserFiles(files: MemoryFiles): void {
  files.pickFile = pickBrowserFile;
  files.onShare(({ fileName, mimeType, chunks }) => {
    const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  });
}
