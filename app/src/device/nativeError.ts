/** A native module's rejection is not always an `Error` instance, so this checks only its shape. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
