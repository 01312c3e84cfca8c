/** A mistake that the operator can mend. The command prints its message without a stack trace. */
export class OperatorError extends Error {}
