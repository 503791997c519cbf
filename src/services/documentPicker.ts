export interface PickedDocument {
  /** A copy in the cache directory, which the caller must move or delete. */
  uri: string;
  /** The name that the user sees in the picker. */
  name: string;
}

export interface DocumentPicker {
  /** Returns an empty array when the user cancels. */
  pickDocuments(): Promise<PickedDocument[]>;
}
