/** The wording of SQLite, POSIX and Foundation for the same condition. */
const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i;

export function isDiskFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { message, cause } = error as Partial<Error>;
  return DISK_FULL_PATTERN.test(message ?? '') || isDiskFullError(cause);
}
