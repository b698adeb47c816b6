/** Decodes exactly once. A percent sign that starts no valid escape stands for itself. */
export function percentDecoded(url: string): string {
  return url.replace(/(%[0-9a-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}
