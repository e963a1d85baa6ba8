export interface PickedFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

export interface TextFile {
  readonly name: string;
  readonly mimeType: 'application/json' | 'text/csv';
  readonly text: string;
}

export interface FileService {
  /** Resolves null if canceled. Rejects with an `InputError`, before reading, if too large. */
  pickFile(): Promise<PickedFile | null>;
  exportTextFile(file: TextFile): Promise<void>;
  exportPdf(document: { readonly name: string; readonly html: string }): Promise<void>;
  /** Deletes the copies that earlier imports and exports left in the cache directory. */
  deleteTemporaryFiles(): Promise<void>;
}
