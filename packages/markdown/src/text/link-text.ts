/** A name as it can stand between a link's brackets, with nothing in it read as markup. */
export function escapeLabel(name: string): string {
  return name
    .replace(/\s+/g, ' ')
    .replace(/[\\[\]*`<|$]|==|~~|\b_|_\b|&(?=#?\w+;)/g, (marks) => marks.replace(/./g, '\\$&'));
}

export function linkTo(name: string, id: string): string {
  return `[${escapeLabel(name)}](:/${id})`;
}

/** Pictures and recordings are shown in the note; other files are linked. */
export function linkToFile({
  id,
  filename,
  mime,
}: Record<'id' | 'filename' | 'mime', string>): string {
  return (/^(?:image|audio|video)\//.test(mime) ? '!' : '') + linkTo(filename, id);
}
