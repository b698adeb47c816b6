import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { phone } from './phone';

/** The "PDF" holds the page that it was made from. */
export async function printToFileAsync({ html }: { html: string }): Promise<{ uri: string }> {
  const path = join(phone.cache, 'printed.pdf');
  await writeFile(path, html);
  return { uri: `file://${path}` };
}
