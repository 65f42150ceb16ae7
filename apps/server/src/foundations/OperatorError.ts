/** Something the operator can mend. The command prints its message alone, on one line. */
export class OperatorError extends Error {}
