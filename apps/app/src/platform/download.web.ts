/** Has the browser save a file, and never show it. */
export function download(blob: Blob, filename: string): void {
  const href = URL.createObjectURL(blob.slice(0, blob.size, 'application/octet-stream'));
  Object.assign(document.createElement('a'), { href, download: filename }).click();
  URL.revokeObjectURL(href);
}
