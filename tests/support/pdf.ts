import { createHash } from 'node:crypto';

const md5 = (...parts: Buffer[]) => createHash('md5').update(Buffer.concat(parts)).digest();
/** What the standard pads a password with. */
const PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);

/** Node no longer offers this cipher. */
function rc4(key: Buffer, data: Buffer): Buffer {
  const box = Buffer.from(Array.from({ length: 256 }, (_, index) => index));
  const at = (index: number) => box.readUInt8(index % 256);
  const swap = (a: number, b: number) => ([box[a % 256], box[b % 256]] = [at(b), at(a)]);
  for (let [i, j] = [0, 0]; i < 256; i++) swap(i, (j += at(i) + key.readUInt8(i % key.length)));
  let j = 0;
  return Buffer.from(
    data.map((byte, index) => {
      swap(index + 1, (j += at(index + 1)));
      return byte ^ at(at(index + 1) + at(j));
    }),
  );
}

/** The oldest of the standard's ways to lock a file. */
function lockWith(password: string) {
  const padded = Buffer.concat([Buffer.from(password), PADDING]).subarray(0, 32);
  const key = md5(padded, PADDING, Buffer.from('fcffffff', 'hex'), Buffer.from('id')).subarray(
    0,
    5,
  );
  const [owner, user] = [PADDING, rc4(key, PADDING)].map((bytes) => bytes.toString('hex'));
  return {
    trailer: `/ID [(id) (id)] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${owner}> /U <${user}> >>`,
    seal(object: number, text: string) {
      const own = md5(key, Buffer.from([object, object >> 8, 0, 0, 0])).subarray(0, 10);
      return rc4(own, Buffer.from(text)).toString('latin1');
    },
  };
}

/** Neither font is in the file, so one needs the standard fonts, and the other the character maps. */
const FONTS = `/Latin << /Subtype /Type1 /BaseFont /Helvetica >>
  /Japanese << /Subtype /Type0 /BaseFont /HeiseiMin-W3 /Encoding /UniJIS-UCS2-H /DescendantFonts [<<
    /Subtype /CIDFontType0 /BaseFont /HeiseiMin-W3 /FontDescriptor << /FontName /HeiseiMin-W3 /Flags 6 >>
    /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >> >>] >>`;

const shown = (line: string) =>
  /^[ -~]*$/.test(line)
    ? `/Latin 24 Tf (${line}) '`
    : `/Japanese 24 Tf <${Buffer.from(line, 'utf16le').swap16().toString('hex')}> '`;

/** A PDF with these lines on each of its pages. `catalog` is added to its root object. */
export function pdfOf(pages: string[][], { password = '', catalog = '' } = {}): Buffer {
  const lock = password ? lockWith(password) : undefined;
  const objects = [
    `<< /Type /Catalog /Pages 2 0 R ${catalog} >>`,
    `<< /Type /Pages /Count ${pages.length} /MediaBox [0 0 595 842] /Resources << /Font << ${FONTS} >> >>
      /Kids [${pages.map((_, index) => `${3 + 2 * index} 0 R`).join(' ')}] >>`,
    ...pages.flatMap((lines, index) => {
      const number = 4 + 2 * index;
      const text = `BT 60 780 Td 36 TL ${lines.map(shown).join(' ')} ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /Contents ${number} 0 R >>`,
        `<< /Length ${text.length} >>\nstream\n${lock?.seal(number, text) ?? text}\nendstream`,
      ];
    }),
  ];
  let file = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${lock?.trailer ?? ''} >>`;
  return Buffer.from(`${file}${table}${trailer}\nstartxref\n${file.length}\n%%EOF\n`, 'latin1');
}

export const dataUrlOf = (pdf: Buffer): string =>
  `data:application/pdf;base64,${pdf.toString('base64')}`;
