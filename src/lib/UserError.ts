/** An expected failure whose `message` is written for the app's users and shown to them as is. */
export class UserError extends Error {
  override readonly name = 'UserError';
}

/** Returns the message of a `UserError`, and `fallbackMessage` for any other error. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserError ? error.message : fallbackMessage;
}
