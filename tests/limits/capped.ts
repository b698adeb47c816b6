/** The system ends the process past 20 s of processor time, and Node past a heap of 192 MB. */
export const CAPPED = [
  'sh',
  '-c',
  'ulimit -t 20 && NODE_OPTIONS=--max-old-space-size=192 exec "$@"',
  'sh',
];
