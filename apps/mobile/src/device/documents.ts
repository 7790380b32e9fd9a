/** Files that the learner picks or saves through the system's own dialogs. */

export interface PickedDocument {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  readBytes(): Promise<Uint8Array>;
}

export interface NewDocument {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

export interface Documents {
  /** Null when the learner cancels. */
  pick(): Promise<PickedDocument | null>;
  /** False when the learner cancels. */
  save(document: NewDocument): Promise<boolean>;
}
