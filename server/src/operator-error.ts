/** A command's failure whose message says what to do, and which needs no stack trace. */
export class OperatorError extends Error {}
