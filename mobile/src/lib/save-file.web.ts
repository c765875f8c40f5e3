export async function saveFile(name: string, mimeType: string, content: string | Uint8Array<ArrayBuffer>) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
