/** Applies to a message as received, after chunk assembly and after gzip decompression. */
export const MAX_MESSAGE_BYTE_LENGTH = 1024 * 1024;
export const MAX_JSON_DEPTH = 32;
/** Chunks of one message. */
export const MAX_CHUNK_COUNT = 4_096;
/** Incomplete chunked messages for each source. */
export const MAX_PENDING_CHUNKED_MESSAGE_COUNT = 16;
/** Bytes that a broker has sent and that have not been handled as a complete packet yet. */
export const MAX_MQTT_BACKLOG_BYTE_LENGTH = 8 * 1024 * 1024;
/** Discovered fields for each source. The same limit applies to its DataSetWriters. */
export const MAX_FIELD_COUNT = 5_000;
