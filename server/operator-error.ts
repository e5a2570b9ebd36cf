/** A failure that the operator can mend. Commands print its message, with no stack trace. */
export class OperatorError extends Error {}
