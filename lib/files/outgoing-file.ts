/** A file to hand over: either text, or the address of something already drawn or saved. */
export type OutgoingFile = { name: string; mimeType: string } & (
  | { text: string }
  | {
      /** A `file:` address on a phone, and a `data:` or `blob:` address in a browser. */
      uri: string;
    }
);
