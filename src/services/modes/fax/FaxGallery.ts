import { z } from 'zod';
import { CodedError } from '../../common/CodedError';
import type { Files } from '../../platform/Files';
import type { PersistentStore, Storage } from '../../storage/Storage';

const MIME_TYPE = 'image/png';

const faxImageSchema = z.object({
  id: z.string(),
  startedAt: z.iso.datetime(),
  /** The dial frequency. */
  freqHz: z.int(),
  lpm: z.int(),
  filePath: z.string(),
  lineCount: z.int(),
  /** The chart ended without its stop tone. */
  isPartial: z.boolean(),
});

export type FaxImage = z.infer<typeof faxImageSchema>;

/** Returns a name such as "fax-2027-01-08-1432Z.png". */
function getFileName({ startedAt }: FaxImage): string {
  return `fax-${startedAt.slice(0, 16).replace('T', '-').replace(':', '')}Z.png`;
}

function getThumbnailPath({ id }: FaxImage): string {
  return `fax/${id}.thumbnail.png`;
}

/** The received charts, newest first. Each is a record, a PNG file and a thumbnail. */
export class FaxGallery {
  readonly store: PersistentStore<readonly FaxImage[]>;

  constructor(
    private readonly files: Files,
    storage: Storage,
  ) {
    this.store = storage.openList({ key: 'faxImages', recordSchema: faxImageSchema });
  }

  /** Replaces the image with the same id, if any. Throws when the disk is full. */
  storeImage(
    fields: Omit<FaxImage, 'filePath'>,
    pngBytes: Uint8Array,
    thumbnailBytes: Uint8Array,
  ): void {
    const image = { ...fields, filePath: `fax/${fields.id}.png` };
    this.files.writeFile(image.filePath, pngBytes);
    this.files.writeFile(getThumbnailPath(image), thumbnailBytes);
    this.store.save([image, ...this.getOtherImages(image)]);
  }

  deleteImage(image: FaxImage): void {
    // The files go first, so that deletion also works on a full disk.
    this.files.deleteFile(image.filePath);
    this.files.deleteFile(getThumbnailPath(image));
    this.store.save(this.getOtherImages(image));
  }

  readImage(image: FaxImage): Promise<Uint8Array> {
    return this.readFile(image.filePath);
  }

  readThumbnail(image: FaxImage): Promise<Uint8Array> {
    return this.readFile(getThumbnailPath(image));
  }

  async shareImage(image: FaxImage): Promise<void> {
    const bytes = await this.readImage(image);
    const file = this.files.createExport(getFileName(image), MIME_TYPE);
    file.appendBytes(bytes);
    await file.share();
  }

  /** Copies the image to a directory that the operator picks. Resolves to false on cancel. */
  async exportImage(image: FaxImage): Promise<boolean> {
    return this.files.saveToPickedDirectory(
      getFileName(image),
      MIME_TYPE,
      await this.readImage(image),
    );
  }

  private async readFile(filePath: string): Promise<Uint8Array> {
    const bytes = await this.files.readFile(filePath);
    if (!bytes) throw new CodedError('fileMissing', `filePath ${filePath} does not exist`);
    return bytes;
  }

  private getOtherImages({ id }: FaxImage): FaxImage[] {
    return this.store.getState().filter((image) => image.id !== id);
  }
}
