import { UnreadableExport } from './exportFile';

const MAX_MEGABYTES = 50;

/** Called before the file is opened, so that a huge one is refused at once. */
export function checkFileSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 1e6) {
    throw new UnreadableExport(
      `This file is over ${MAX_MEGABYTES} MB, far more than a lifetime of workouts.`,
    );
  }
}
