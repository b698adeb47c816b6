import { hasCode, type Log } from '../../model';

/** Where a platform keeps the log. It is small, and must be writable when the database is not. */
export interface LogFile {
  /** Empty if there is none. */
  read(): string;
  write(text: string): void;
}

const MOST_LINES = 200;
const MOST_CAUSES = 4;
const MOST_FRAMES = 4;
const LINE = /^\S+ (.*?)(?: \((\d+) times\))?$/;
/** As V8 and Hermes, or Firefox and WebKit, print a call. */
const FRAME = /^\s*(?:at (?:async )?)?([\w$.]*)(?:@| \().*(:\d+:\d+)\)?$/;

/**
 * The latest failures, for the user to export. An error's message may quote a note, a file name or
 * an address, so none is ever written: only its kind, its code and where it was thrown.
 */
export class RollingLog implements Log {
  constructor(private readonly file: LogFile) {}

  readonly failed: Log['failed'] = (doing) => (error) => {
    // Having no server, or changing one's mind, is no failure.
    if (hasCode(error, 'not-connected', 'cancelled')) return undefined;
    try {
      this.add(`${doing}: ${describeSafely(error)}`);
    } catch {
      // The disk may be full, and there is nowhere left to say so.
    }
    return undefined;
  };

  read(): string {
    return this.file.read();
  }

  private add(entry: string): void {
    const lines = this.read().split('\n').filter(Boolean);
    const [, last, count = 1] = LINE.exec(lines.at(-1) ?? '') ?? [];
    // A week offline must not push out everything else.
    const times = last === entry ? ` (${Number(count) + 1} times)` : '';
    if (times) lines.pop();
    lines.push(`${new Date().toISOString()} ${entry}${times}`);
    this.file.write(`${lines.slice(-MOST_LINES).join('\n')}\n`);
  }
}

function describeSafely(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const kinds: string[] = [];
  for (let at: unknown = error; at instanceof Error && kinds.length < MOST_CAUSES; at = at.cause) {
    const { name, code, status } = at as Error & { code?: unknown; status?: unknown };
    kinds.push([name, code, status].filter(isIdentifier).join(' '));
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .flatMap((line) => FRAME.exec(line)?.slice(1).join('') ?? []);
  return `${kinds.join(', from ')} [${frames.slice(0, MOST_FRAMES).join(' ')}]`;
}

const isIdentifier = (value: unknown) =>
  typeof value === 'number' || (typeof value === 'string' && /^[\w-]{1,50}$/.test(value));
