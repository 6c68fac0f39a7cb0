/** A problem that whoever runs the server can fix. Printed as its message alone, with no stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}
