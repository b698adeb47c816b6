/** `[name](:/id)`, with nothing in the name read as markup. */
export function linkTo(name: string, id: string): string {
  const label = name
    .replace(/\s+/g, ' ')
    .replace(/[\\[\]*`<|$]|==|~~|\b_|_\b|&(?=#?\w+;)/g, (marks) => marks.replace(/./g, '\\$&'));
  return `[${label}](:/${id})`;
}

/** Pictures and recordings are shown in the note; other files are linked. */
export function linkToFile({
  id,
  filename,
  mime,
}: Record<'id' | 'filename' | 'mime', string>): string {
  return (/^(?:image|audio|video)\//.test(mime) ? '!' : '') + linkTo(filename, id);
}
