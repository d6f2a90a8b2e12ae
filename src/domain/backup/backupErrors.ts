import { FileRejectedError } from '@/domain/errors';

const MESSAGES = {
  notBackup: 'This file is not a Platemark backup. Choose a zip file made by “Back up everything”.',
  newerVersion:
    'This backup was made by a newer version of Platemark. Update the app to restore it.',
  truncated: 'This file is incomplete: its end is missing. Copy or download it again.',
  corrupt: 'This backup is damaged: its contents changed after it was made. Try another copy.',
  missingEntry: 'Some records or photos are missing from this backup. Try another copy.',
  unreadableRecords: 'This backup holds records that Platemark cannot read. Try another copy.',
};

export function createBackupError(code: keyof typeof MESSAGES, cause?: unknown): FileRejectedError {
  return new FileRejectedError(code, MESSAGES[code], cause);
}

/** `problem` is a clause in the collector's words, such as "a citation appears twice". */
export function createInconsistencyError(problem: string): FileRejectedError {
  return new FileRejectedError(
    'inconsistentRecords',
    `This backup is damaged: ${problem}. Try another copy.`,
  );
}
