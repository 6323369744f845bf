export type PickedFile = {
  name: string;
  size: number;
  bytes: () => Promise<Uint8Array>;
  /** Deletes the app's own copy. */
  discard: () => void;
};

/** Android files CSV under several types, and under none when it does not know the ending. */
export const TEXT_TYPES = [
  "text/*",
  "application/csv",
  "application/vnd.ms-excel",
  "application/octet-stream",
];
