import { sqlStateOf, withoutQueryValues } from './http/errors';
import { Refusal } from './http/refusal';

/** A mistake that the operator can mend. The command prints its message without a stack trace. */
export class OperatorError extends Error {}

const FILE_FAULTS: Record<string, string> = {
  EROFS: 'it is read-only',
  EACCES: 'this user has no permission',
  EPERM: 'this user has no permission',
  ENOSPC: 'the disk is full',
  EDQUOT: 'the disk quota is used up',
  ENOTDIR: 'a file stands where a folder should',
  EEXIST: 'a file stands where a folder should',
};
/** PostgreSQL's codes for a lack of resources, and for the read-only state that a nearly full disk brings. */
const NO_ROOM = /^(53...|25006)$/;

/** What to tell the operator, or null for a fault of the program's own. */
export function explained(error: unknown): string | null {
  if (error instanceof OperatorError || error instanceof Refusal) return error.message;
  const cause = withoutQueryValues(error) as NodeJS.ErrnoException;
  if (cause instanceof OperatorError) return cause.message;
  const code = sqlStateOf(error);
  if (code in FILE_FAULTS) return `Cannot use ${cause.path ?? 'the data folder'}: ${FILE_FAULTS[code]}.`;
  return NO_ROOM.test(code) ? `The database cannot write (${cause.message}). Is its disk full?` : null;
}
