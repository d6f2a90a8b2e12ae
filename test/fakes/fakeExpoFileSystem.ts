// An in-memory stand-in for the part of expo-file-system that the adapters use.

export const fileSystemState = {
  bytesByUri: new Map<string, Uint8Array>(),
  documentUri: '',
  availableDiskSpace: 0,
  /** While set, `write` and `move` leave a partial file and throw this error. */
  writeError: null as Error | null,
};

export function resetFileSystem() {
  fileSystemState.bytesByUri.clear();
  fileSystemState.documentUri = 'file:///container-1/documents';
  fileSystemState.availableDiskSpace = 10 * 1024 ** 3;
  fileSystemState.writeError = null;
}

type PathSegment = string | { uri: string };

function joinSegments(segments: PathSegment[]) {
  return segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  cache: { uri: 'file:///cache' },
  get document() {
    return { uri: fileSystemState.documentUri };
  },
  get availableDiskSpace() {
    return fileSystemState.availableDiskSpace;
  },
};

export class Directory {
  uri: string;
  exists = true;

  constructor(...segments: PathSegment[]) {
    this.uri = joinSegments(segments);
  }

  create() {}

  info() {
    const uris = [...fileSystemState.bytesByUri.keys()].filter((uri) => uri.startsWith(this.uri));
    return { files: uris.map((uri) => uri.slice(this.uri.length + 1)) };
  }
}

export class File {
  uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinSegments(segments);
  }

  get exists() {
    return fileSystemState.bytesByUri.has(this.uri);
  }

  get size() {
    return this.bytesSync().length;
  }

  bytesSync() {
    return fileSystemState.bytesByUri.get(this.uri) ?? new Uint8Array();
  }

  async bytes() {
    return this.bytesSync();
  }

  write(bytes: Uint8Array) {
    const { bytesByUri, writeError } = fileSystemState;
    bytesByUri.set(this.uri, writeError ? bytes.slice(0, 1) : bytes);
    if (writeError) throw writeError;
  }

  /** Like the real method, this changes the URI of the source object. */
  async move(destination: File) {
    destination.write(this.bytesSync());
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    fileSystemState.bytesByUri.delete(this.uri);
  }

  open() {
    const bytes = this.bytesSync();
    return {
      offset: 0,
      readBytes(length: number) {
        return bytes.slice(this.offset, this.offset + length);
      },
      close() {},
    };
  }
}
