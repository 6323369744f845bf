import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { TEXT_TYPES, type PickedFile } from "./pickedFile";

/** Null if the user cancels. */
export async function pickTextFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: TEXT_TYPES, copyToCacheDirectory: true });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  return {
    name: assets[0].name,
    size: copy.size,
    bytes: () => copy.bytes(),
    discard: () => void (copy.exists && copy.delete()),
  };
}
