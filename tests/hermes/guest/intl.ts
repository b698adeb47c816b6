import type { Bridge } from './bridge';

type Locales = string | string[] | undefined;

/** On a phone, Hermes has the system format dates. On a desktop it does that only in part. */
export async function withNativeIntl<Result>(
  { immediate }: Bridge,
  work: () => Promise<Result>,
): Promise<Result> {
  class DateTimeFormat {
    constructor(
      private readonly locales: Locales,
      private readonly options: object = {},
    ) {}
    resolvedOptions = () => ({ timeZone: immediate.timeZone() });
    formatToParts = (time: number) => immediate.dateParts(time, this.locales ?? [], this.options);
  }
  const formatting = (method: 'toLocaleString' | 'toLocaleDateString') =>
    function (this: Date, locales: Locales, options: object = {}) {
      return immediate.formatDate(method, this.getTime(), locales ?? [], options);
    };

  const restores = [
    replace(globalThis, 'Intl', { DateTimeFormat, Collator: Intl.Collator }),
    replace(Date.prototype, 'toLocaleString', formatting('toLocaleString')),
    replace(Date.prototype, 'toLocaleDateString', formatting('toLocaleDateString')),
  ];
  try {
    return await work();
  } finally {
    for (const restore of restores) restore();
  }
}

function replace(owner: object, name: string, value: unknown): () => void {
  const original: unknown = Reflect.get(owner, name);
  Reflect.set(owner, name, value);
  return () => Reflect.set(owner, name, original);
}
