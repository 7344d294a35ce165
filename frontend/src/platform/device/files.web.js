import { getDocumentAsync } from 'expo-document-picker';

const downloads = [];

export async function handOverFile(bytes, { name, type }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  downloads.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export async function removeTemporaryFiles() {
  downloads.splice(0).forEach((href) => URL.revokeObjectURL(href));
}

export async function pickFile() {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return asset ? { name: asset.name, size: asset.size, formPart: asset.file } : null;
}
