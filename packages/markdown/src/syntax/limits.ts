/** Past any of these a note is still shown whole, with less of its markup. */
export const MARKDOWN_LIMITS = {
  /** Lists, quotes and emphasis inside each other. What lies deeper is shown as it was typed. */
  nesting: 50,
  /** A paragraph with more marks is read in parts, since any mark may look ahead to all the others. */
  marksPerParagraph: 500,
  /** Short rows are filled up, so a wide heading can ask for millions of empty cells. */
  cellsPerCharacter: 2,
  /** A longer formula stays TeX. */
  formulaLength: 10_000,
  /** Longer code, such as a pasted log, is shown without colour. */
  colouredCodeLength: 20_000,
} as const;
