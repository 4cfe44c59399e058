import { getDocumentAsync } from 'expo-document-picker';

/** A browser gives a File. A tablet uploads straight from the picker's copy on disk. */
const uploadPart = ({ file, uri, name, mimeType }) =>
  file ?? { uri, name, type: mimeType ?? 'application/octet-stream' };

/** Asks for files of the given MIME `types`. Gives none if the person cancels. */
export async function pickFiles({ types, multiple = false }) {
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return (assets ?? []).map((asset) => ({
    name: asset.name,
    size: asset.size,
    part: uploadPart(asset),
  }));
}
