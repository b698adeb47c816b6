import { plainLine } from './output';

/** One line that names the cause. */
export function describeFailure(error: unknown): string {
  const { issues, message } = error as { issues?: { message: string }[]; message?: string };
  return plainLine(issues?.[0]?.message ?? message ?? String(error));
}
