import { DecodingError } from '@/opcua/encoding/DecodingError';

import { MAX_MESSAGE_BYTE_LENGTH } from './limits';

export type UnreadableReason =
  | 'notUadp'
  | 'notJson'
  | 'tooLarge'
  | 'tooDeep'
  | 'tooManyPendingChunks'
  | 'keysMissing'
  | 'unsigned'
  | 'signatureInvalid'
  | 'rawDataUnsupported';

/** A `DecodingError` with a cause that the user can act on. */
export class UnreadableMessageError extends DecodingError {
  constructor(
    readonly reason: UnreadableReason,
    message: string,
  ) {
    super(message);
  }
}

export function checkMessageSize(byteLength: number): void {
  if (byteLength > MAX_MESSAGE_BYTE_LENGTH) {
    throw new UnreadableMessageError(
      'tooLarge',
      `byteLength ${byteLength} exceeds MAX_MESSAGE_BYTE_LENGTH ${MAX_MESSAGE_BYTE_LENGTH}`,
    );
  }
}
