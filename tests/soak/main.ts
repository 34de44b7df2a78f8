import { parseArgs } from 'node:util';

import { injectLinkFaults } from './injectLinkFaults';
import { mutateBinaryMessages } from './mutateBinaryMessages';
import { mutateChunkStreams } from './mutateChunkStreams';
import { mutatePubSubMessages } from './mutatePubSubMessages';

const MAX_PRINTED_VIOLATION_COUNT = 10;

const SUITES = [
  { name: 'mutated service messages', count: 400_000, findViolations: mutateBinaryMessages },
  { name: 'mutated Pub/Sub messages', count: 400_000, findViolations: mutatePubSubMessages },
  { name: 'mutated chunk streams', count: 200_000, findViolations: mutateChunkStreams },
  { name: 'link faults', count: 500, findViolations: injectLinkFaults },
];

/** Returns the number of violations. */
async function runSuites(): Promise<number> {
  const { values: flags } = parseArgs({ options: { seed: { type: 'string', default: '1' } } });
  const seed = Number(flags.seed);
  if (!Number.isInteger(seed)) throw new Error(`--seed ${flags.seed} is not an integer`);

  let violationCount = 0;
  for (const { name, count, findViolations } of SUITES) {
    const violations = await findViolations(count, seed);
    console.log(`${count} ${name} with seed ${seed}: ${violations.length} violations`);
    violations.slice(0, MAX_PRINTED_VIOLATION_COUNT).forEach((text) => console.error(`  ${text}`));
    violationCount += violations.length;
  }
  return violationCount;
}

// An explicit exit, because a leaked socket or timer would keep the process running.
void runSuites().then((violationCount) => process.exit(violationCount > 0 ? 1 : 0));
