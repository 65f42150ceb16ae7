export function isUniqueViolation(error: unknown): boolean {
  return hasCode(error, '23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY');
}

export function isForeignKeyViolation(error: unknown): boolean {
  return hasCode(error, '23503', 'SQLITE_CONSTRAINT_FOREIGNKEY');
}

export function isDeadlock(error: unknown): boolean {
  return hasCode(error, '40P01');
}

/** A full disk, or a database or folder that is read-only. */
export function isStorageFailure(error: unknown): boolean {
  const sqlite = ['SQLITE_FULL', 'SQLITE_IOERR_WRITE', 'SQLITE_READONLY'];
  return hasCode(error, '53100', '25006', ...sqlite, 'ENOSPC', 'EDQUOT', 'EROFS');
}

function hasCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
