export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** A temporary file for the system's share sheet. */
export interface ExportFile {
  appendBytes(bytes: Uint8Array): void;
  share(): Promise<void>;
}

/** Every write throws when the disk is full. A path is relative to the app's private directory. */
export interface Files {
  /** Opens the system's picker. Resolves to undefined when the operator cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  createExport(fileName: string, mimeType: string): ExportFile;
  /** Writes a file into a directory that the operator picks. Resolves to false on cancel. */
  saveToPickedDirectory(fileName: string, mimeType: string, bytes: Uint8Array): Promise<boolean>;
  readFile(path: string): Promise<Uint8Array | undefined>;
  writeFile(path: string, bytes: Uint8Array): void;
  deleteFile(path: string): void;
}
