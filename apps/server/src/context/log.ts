import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream } from 'pino';

export type Log = FastifyBaseLogger;

/** One JSON object to a line. */
export function createLog(level: string, destination: DestinationStream = process.stderr): Log {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        err: (error: unknown) => ({ message: describeSafely(error), frames: framesOf(error) }),
        req: () => undefined,
        res: () => undefined,
      },
    },
    destination,
  );
}

/** Errors from MariaDB and from parsers quote their input, which may be somebody's note. */
export function describeSafely(error: unknown): string {
  if (!(error instanceof Error)) return 'Unknown failure';
  const { name, code, message } = error as NodeJS.ErrnoException;
  return 'sqlState' in error || name === 'SyntaxError' || !message ? (code ?? name) : message;
}

function framesOf(error: unknown): string[] | undefined {
  if (!(error instanceof Error)) return undefined;
  return error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? undefined;
}
