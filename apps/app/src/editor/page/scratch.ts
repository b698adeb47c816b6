// With the characters that a bridge is most likely to spoil.
const text = '$x^2$\n\n"é" \\ `${}` 日本 😀\n';
const file = { id: 'scratch', name: '"é" 😀', mime: 'text/plain' };

/** What the check of the bridge gives the page, and what it expects back. */
export const SCRATCH = {
  text,
  file,
  linkedText: `${text}[${file.name}](:/${file.id})\n`,
  /** In the printable page, once the formula's style sheet has been read. */
  font: 'data:font/',
};
