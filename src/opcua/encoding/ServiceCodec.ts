import type { NodeId } from '../builtInTypes';
import type { BinaryReader } from './BinaryReader';
import type { BinaryWriter } from './BinaryWriter';

/** The binary encoding of one service. `Request` and `Response` are the fields after the header. */
export interface ServiceCodec<Request, Response> {
  name: string;
  requestEncodingId: NodeId;
  responseEncodingId: NodeId;
  encodeRequest(writer: BinaryWriter, request: Request): void;
  decodeResponse(reader: BinaryReader): Response;
}
