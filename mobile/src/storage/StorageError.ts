const MESSAGES = {
  unreadable: 'Your training could not be read from this phone. Nothing has been changed. Try again.',
  unwritable: 'This phone could not save. Free up some space and try again.',
  newerFormat: 'A newer version of Rackmates saved your training on this phone. Update the app to open it.',
};

/** Its message is worded for a lifter. */
export class StorageError extends Error {
  constructor(problem: keyof typeof MESSAGES, cause?: unknown) {
    super(MESSAGES[problem], { cause });
  }
}
