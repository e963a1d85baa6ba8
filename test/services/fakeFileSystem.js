// An in-memory stand-in for expo-file-system. It throws where that module's types say it does.
import path from 'node:path';

export const Paths = { cache: { uri: 'file:///cache/' } };

const contentsByUri = new Map();
const directoryUris = new Set();

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
  }

  get name() {
    return path.posix.basename(this.uri);
  }

  get exists() {
    return contentsByUri.has(this.uri) || directoryUris.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    for (const uri of [...contentsByUri.keys(), ...directoryUris]) {
      if (uri !== this.uri && !uri.startsWith(`${this.uri}/`)) continue;
      contentsByUri.delete(uri);
      directoryUris.delete(uri);
    }
  }
}

export class Directory extends Entry {
  create() {
    for (let uri = this.uri; uri.startsWith('file:///'); uri = path.posix.dirname(uri)) {
      directoryUris.add(uri);
    }
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    return [...directoryUris, ...contentsByUri.keys()]
      .filter((uri) => path.posix.dirname(uri) === this.uri)
      .map((uri) => new Entry(uri));
  }
}

export class File extends Entry {
  get size() {
    return contentsByUri.get(this.uri)?.length ?? 0;
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists.`);
    if (!directoryUris.has(path.posix.dirname(this.uri))) {
      throw new Error(`The parent directory of ${this.uri} does not exist.`);
    }
    this.write('');
  }

  write(content) {
    contentsByUri.set(this.uri, Buffer.from(content));
  }

  async arrayBuffer() {
    return Uint8Array.from(contentsByUri.get(this.uri)).buffer;
  }

  async text() {
    return contentsByUri.get(this.uri).toString();
  }

  async move(destination) {
    destination.create();
    destination.write(contentsByUri.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
}

/** Writes a file and its parent directories, as a native module would. Returns `uri`. */
export function writeFile(uri, content = 'content') {
  new Directory(path.posix.dirname(uri)).create();
  new File(uri).write(content);
  return uri;
}

export function listFileUris() {
  return [...contentsByUri.keys()];
}

export function resetFileSystem() {
  contentsByUri.clear();
  directoryUris.clear();
}
