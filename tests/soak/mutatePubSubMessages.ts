import { DecodingError } from '@/opcua/encoding/DecodingError';

import { generateMutations } from '../support/mutateBytes';
import { createDecoder, RECORDINGS } from '../support/pubSubRecordings';

/**
 * Decodes `mutationCount` seeded mutations of the UADP and JSON recordings. Returns a description of
 * each one that fails with anything but a `DecodingError`.
 */
export function mutatePubSubMessages(mutationCount: number, seed: number): string[] {
  const samples = RECORDINGS.flatMap((recording) => {
    const decoder = createDecoder(recording);
    return recording.messages.map((bytes) => ({ name: recording.name, decoder, bytes }));
  });
  const sampleBytes = samples.map(({ bytes }) => bytes);

  const violations: string[] = [];
  for (const { sampleIndex, bytes } of generateMutations(sampleBytes, mutationCount, seed)) {
    const { name, decoder } = samples[sampleIndex];
    try {
      decoder.decodeMessage(bytes, 'origin');
    } catch (error) {
      if (error instanceof DecodingError) continue;
      violations.push(`${name} mutated to ${Buffer.from(bytes).toString('hex')} threw ${error}`);
    }
  }
  return violations;
}
