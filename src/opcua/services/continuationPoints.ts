/** A slow server may return a few empty pages in a row; a faulty one never stops. */
export const MAX_EMPTY_PAGE_COUNT = 10;

/** Servers mark the last page with either a null or an empty ByteString. */
export function hasContinuationPoint(page: { continuationPoint: Uint8Array | null }): boolean {
  return page.continuationPoint !== null && page.continuationPoint.length > 0;
}
