import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';

import { PasswordSheet } from './PasswordSheet';
import { TrustSheet } from './TrustSheet';
import { UnencryptedPasswordSheet } from './UnencryptedPasswordSheet';

/** Shows the oldest question of any connection above whichever screen is open. */
export function ConnectionPrompts(): ReactElement | null {
  const prompt = useStore(useServices().promptQueue.store, ({ prompts }) => prompts[0]);
  switch (prompt?.kind) {
    case 'trust':
      return <TrustSheet key={prompt.id} prompt={prompt} />;
    case 'password':
      return <PasswordSheet key={prompt.id} prompt={prompt} />;
    case 'unencryptedPassword':
      return <UnencryptedPasswordSheet key={prompt.id} prompt={prompt} />;
    default:
      return null;
  }
}
