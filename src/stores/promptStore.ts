import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PresentedIdentity } from '@/models/certificates/getTrustWarnings';

/** The server or broker that a prompt is about. */
interface PromptTarget {
  name: string;
  endpointUrl: string;
}

export interface TrustRequest extends PromptTarget {
  thumbprintSha1: string;
  /** Absent for a broker. */
  presentedIdentity?: PresentedIdentity;
}

export interface LoginRequest extends PromptTarget {
  username: string;
}

/** `answer(null)` cancels. */
interface PromptOf<Kind, Request, Answer> {
  id: number;
  kind: Kind;
  request: Request;
  answer(answer: Answer | null): void;
}

export type TrustPrompt = PromptOf<'trust', TrustRequest, true>;
export type PasswordPrompt = PromptOf<'password', LoginRequest, string>;
export type UnencryptedPasswordPrompt = PromptOf<'unencryptedPassword', LoginRequest, true>;
export type Prompt = TrustPrompt | PasswordPrompt | UnencryptedPasswordPrompt;

interface PromptState {
  /** Oldest first. Only the first is shown. */
  prompts: Prompt[];
}

export function createPromptStore(): StoreApi<PromptState> {
  return createStore<PromptState>(() => ({ prompts: [] }));
}
