/** Safari reads the address only once its user has agreed to the download. */
const KEEP_MS = 60_000;

/** Has the browser save a file, and never show it. */
export function download(blob: Blob, filename: string): void {
  const href = URL.createObjectURL(blob.slice(0, blob.size, 'application/octet-stream'));
  Object.assign(document.createElement('a'), { href, download: filename }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
