export interface PickedFile {
  name: string;
  bytes: number;
  text(): Promise<string>;
}

export interface TextFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

interface RemoteArchive {
  name: string;
  uri: string;
  headers: Record<string, string>;
}

export interface Files {
  /** Null if the lifter chooses none. */
  pick(): Promise<PickedFile | null>;
  /** Offers a file to the lifter, to save or send. */
  share(file: TextFile): Promise<void>;
  /** Downloads a ZIP archive for the lifter to save or send. Rejects unless the status is 2xx. */
  downloadArchive(archive: RemoteArchive): Promise<{ share: () => Promise<void> }>;
  /** Deletes the app's own copies of the files that were picked or shared. */
  clearCache(): void;
}
