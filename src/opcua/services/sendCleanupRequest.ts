import type { RequestSender } from './RequestSender';
import type { ServiceCodec } from '../encoding/ServiceCodec';

/** Sends a request that frees a server resource. Never rejects. */
export async function sendCleanupRequest<Request>(
  sender: RequestSender,
  service: ServiceCodec<Request, unknown>,
  request: Request,
): Promise<void> {
  try {
    await sender.sendRequest(service, request);
  } catch {
    // The server frees the resource with the session at the latest.
  }
}
