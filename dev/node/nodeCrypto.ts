import crypto from 'node:crypto';

import { createCryptoProvider } from '@/platform/createCryptoProvider';

export const nodeCrypto = createCryptoProvider<crypto.KeyObject>(crypto, {
  getRandomValues: (bytes) => crypto.randomFillSync(bytes),
  randomUUID: () => crypto.randomUUID(),
  computeSha1: async (data) => crypto.createHash('sha1').update(data).digest(),
});
