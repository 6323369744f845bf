import { getDocumentAsync } from "expo-document-picker";

import { TEXT_TYPES, type PickedFile } from "./pickedFile";

export async function pickTextFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: TEXT_TYPES, base64: false });
  if (!assets?.[0]?.file) return null;
  const { file, uri } = assets[0];
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}
