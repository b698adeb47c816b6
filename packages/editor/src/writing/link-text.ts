import type { Attachment } from '../contract';

/** `[name](:/id)`, with nothing in the name read as markup. */
export function linkTo(name: string, id: string): string {
  const label = name
    .replace(/\s+/g, ' ')
    .replace(/[\\[\]*`<|$]|==|~~|\b_|_\b/g, (marks) => marks.replace(/./g, '\\$&'));
  return `[${label}](:/${id})`;
}

/** Pictures and recordings are shown in the note; other files are linked. */
export function attachmentLink({ id, name, mime }: Attachment): string {
  return (/^(?:image|audio|video)\//.test(mime) ? '!' : '') + linkTo(name, id);
}
