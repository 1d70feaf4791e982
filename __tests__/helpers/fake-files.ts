type Shared = { name: string; mimeType: string; bytes: Buffer };

/** The phone's files, its share sheet and its file picker. */
export const files = {
  /** By address. One that a test did not put here reads as empty. */
  stored: new Map<string, Buffer>(),
  /** What went to the share sheet, oldest first. */
  shared: [] as Shared[],
  /** What the user picks next. `null` cancels. */
  toPick: null as Buffer | null,
};

export function resetFiles() {
  files.stored.clear();
  files.shared = [];
  files.toPick = null;
}

class File {
  uri: string;
  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }
  get size() {
    return files.stored.get(this.uri)?.length ?? 0;
  }
  create() {
    files.stored.set(this.uri, Buffer.alloc(0));
  }
  delete() {
    files.stored.delete(this.uri);
  }
  async write(content) {
    files.stored.set(this.uri, Buffer.from(content));
  }
  async bytes() {
    return new Uint8Array(files.stored.get(this.uri) ?? []);
  }
}

export const fileSystem = { File, Paths: { cache: 'file:///cache' } };

export const sharing = {
  async shareAsync(uri, { mimeType }) {
    files.shared.push({ name: uri.split('/').pop(), mimeType, bytes: files.stored.get(uri)! });
  },
};

export const documentPicker = {
  async getDocumentAsync() {
    if (!files.toPick) return { canceled: true, assets: null };
    const uri = 'file:///cache/picked.csv';
    files.stored.set(uri, files.toPick);
    return { canceled: false, assets: [{ uri, name: 'picked.csv' }] };
  },
};
