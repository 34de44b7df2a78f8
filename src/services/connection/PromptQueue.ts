import {
  createPromptStore,
  type LoginRequest,
  type Prompt,
  type TrustRequest,
} from '@/stores/promptStore';

type CreatePrompt<Answer> = (base: { id: number; answer(answer: Answer | null): void }) => Prompt;

/**
 * The questions that a connection asks the user, shown one at a time above the current screen.
 * Aborting `signal` withdraws a question as if the user had cancelled it. Nothing is saved here.
 */
export class PromptQueue {
  readonly store = createPromptStore();
  private nextPromptId = 0;

  async askTrust(request: TrustRequest, signal: AbortSignal): Promise<boolean> {
    const answer = await this.enqueuePrompt<true>(
      (base) => ({ ...base, kind: 'trust', request }),
      signal,
    );
    return answer !== null;
  }

  askPassword(request: LoginRequest, signal: AbortSignal): Promise<string | null> {
    return this.enqueuePrompt<string>((base) => ({ ...base, kind: 'password', request }), signal);
  }

  async askUnencryptedPassword(request: LoginRequest, signal: AbortSignal): Promise<boolean> {
    const kind = 'unencryptedPassword';
    const answer = await this.enqueuePrompt<true>((base) => ({ ...base, kind, request }), signal);
    return answer !== null;
  }

  private enqueuePrompt<Answer>(
    createPrompt: CreatePrompt<Answer>,
    signal: AbortSignal,
  ): Promise<Answer | null> {
    if (signal.aborted) return Promise.resolve(null);
    const id = this.nextPromptId++;
    return new Promise((resolve) => {
      const cancelPrompt = (): void => answer(null);
      const answer = (value: Answer | null): void => {
        signal.removeEventListener('abort', cancelPrompt);
        this.store.setState(({ prompts }) => ({
          prompts: prompts.filter((prompt) => prompt.id !== id),
        }));
        resolve(value);
      };
      signal.addEventListener('abort', cancelPrompt);
      const prompt = createPrompt({ id, answer });
      this.store.setState(({ prompts }) => ({ prompts: [...prompts, prompt] }));
    });
  }
}
