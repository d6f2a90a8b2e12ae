import { MAX_PHOTOS_PER_ITEM } from './records/limits';

export class StorageFullError extends Error {
  constructor(cause?: unknown) {
    super('The write failed because the device has no free storage', { cause });
  }
}

export class PhotoLimitError extends Error {
  constructor(photoCount: number) {
    super(`photoCount ${photoCount} exceeds MAX_PHOTOS_PER_ITEM (${MAX_PHOTOS_PER_ITEM})`);
  }
}

export class UnreadableImageError extends Error {
  constructor(sourceUri: string, cause?: unknown) {
    super(`sourceUri ${sourceUri} cannot be decoded as an image`, { cause });
  }
}

export class PermissionDeniedError extends Error {
  constructor(permission: string) {
    super(`The ${permission} permission is denied`);
  }
}

export class ItemNotFoundError extends Error {
  constructor(itemId: string) {
    super(`No item has itemId ${itemId}`);
  }
}

export class DatabaseVersionError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} exceeds the supported version ${supportedVersion}`);
  }
}

/** A backup or spreadsheet that is refused. `userMessage` names the cause and the cure. */
export class FileRejectedError extends Error {
  readonly code: string;
  readonly userMessage: string;

  constructor(code: string, userMessage: string, cause?: unknown) {
    super(`The file was rejected with code ${code}`, { cause });
    this.code = code;
    this.userMessage = userMessage;
  }
}

/** Maps `error` to the collector's words. `fallbackMessage` covers errors that have no type. */
export function getErrorMessage(
  error: unknown,
  fallbackMessage = 'Could not save — please try again',
): string {
  if (error instanceof StorageFullError) return 'Could not save — device storage full';
  if (error instanceof PhotoLimitError)
    return `This sheet already has ${MAX_PHOTOS_PER_ITEM} photos`;
  if (error instanceof UnreadableImageError) return 'This picture could not be read';
  if (error instanceof ItemNotFoundError) return 'This sheet is no longer in your vault';
  if (error instanceof FileRejectedError) return error.userMessage;
  if (error instanceof DatabaseVersionError) {
    return 'Your records were saved by a newer version of Platemark. Update the app to open them.';
  }
  return fallbackMessage;
}
