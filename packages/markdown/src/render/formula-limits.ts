/** KaTeX's settings for untrusted formulas: no links, images or styles, and no giant boxes. */
export const FORMULA_LIMITS = { trust: false, strict: false, maxSize: 40 } as const;
