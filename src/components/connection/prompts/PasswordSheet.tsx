import { type ReactElement, useState } from 'react';

import { SheetActions } from '@/components/ui/SheetActions';
import { TextField } from '@/components/ui/TextField';
import type { PasswordPrompt } from '@/stores/promptStore';

import { PromptSheet } from './PromptSheet';

function PasswordForm({ prompt }: { prompt: PasswordPrompt }): ReactElement {
  const [password, setPassword] = useState('');
  const submitPassword = (): void => prompt.answer(password);
  return (
    <>
      <TextField
        label="Password"
        kind="password"
        hint="Kept in this phone’s secure storage"
        autoFocus
        returnKeyType="go"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <SheetActions label="Log in" onPress={submitPassword} onCancel={() => prompt.answer(null)} />
    </>
  );
}

export function PasswordSheet({ prompt }: { prompt: PasswordPrompt }): ReactElement {
  return (
    <PromptSheet title={`Log in as ${prompt.request.username}`} prompt={prompt}>
      <PasswordForm prompt={prompt} />
    </PromptSheet>
  );
}
