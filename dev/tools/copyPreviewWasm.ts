import { copyFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const WASM_MODULES = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'sql.js/dist/sql-wasm-browser.wasm',
];

/** Copies the WebAssembly files that the preview loads at run time. */
export function copyPreviewWasm(outputDirectory: string): void {
  for (const modulePath of WASM_MODULES) {
    copyFileSync(require.resolve(modulePath), join(outputDirectory, basename(modulePath)));
  }
}
