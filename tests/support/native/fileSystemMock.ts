/** The files of an in-memory expo-file-system. */
export const contentsByUri = new Map<string, string | Uint8Array>();

export const Paths = { cache: 'file:///cache' };

export class Directory {
  readonly uri: string;

  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get exists() {
    return this.listFileUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`uri ${this.uri} does not exist`);
    this.listFileUris().forEach((uri) => contentsByUri.delete(uri));
  }

  private listFileUris() {
    return [...contentsByUri.keys()].filter((uri) => uri.startsWith(this.uri));
  }
}

export class File extends Directory {
  get size() {
    return contentsByUri.get(this.uri)?.length ?? 0;
  }

  create() {
    if (this.exists) throw new Error(`uri ${this.uri} already exists`);
    this.write('');
  }

  write(content: string | Uint8Array) {
    contentsByUri.set(this.uri, content);
  }

  async bytes() {
    return contentsByUri.get(this.uri);
  }
}
