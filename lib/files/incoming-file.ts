/** A file that the user chose. Its size is known before it is read. */
export type IncomingFile = { size: number; bytes: () => Promise<Uint8Array> };
