// A sequence number may wrap from above this value to below 1024 (OPC 10000-6 §6.7.2.4).
const WRAP_THRESHOLD = 4_294_966_271;
const MAX_NUMBER_AFTER_WRAP = 1_023;
const MAX_UINT32 = 0xffff_ffff;

/** Also numbers requests. Skips 0, which some servers refuse. */
export function getNextSequenceNumber(previousNumber: number): number {
  return (previousNumber % MAX_UINT32) + 1;
}

export function isNextSequenceNumber(previousNumber: number, sequenceNumber: number): boolean {
  return (
    sequenceNumber === previousNumber + 1 ||
    (previousNumber > WRAP_THRESHOLD && sequenceNumber <= MAX_NUMBER_AFTER_WRAP)
  );
}
