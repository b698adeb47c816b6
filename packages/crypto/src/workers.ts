import pMap from 'p-map';

export const WORKERS = 4;

/** Like `map`, with several calls under way at once. WebCrypto gives each a thread. */
export function inWorkers<Input, Output>(
  inputs: Input[],
  work: (input: Input, index: number) => Promise<Output>,
  workers: number = WORKERS,
): Promise<Output[]> {
  return pMap(inputs, work, { concurrency: workers });
}
