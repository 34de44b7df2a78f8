import { createSourceFormValues, sourceFormSchema } from '@/models/pubsub/sourceForm';

import { saveSource } from './saveSource';
import { createMqttSource } from '../../../tests/support/pubSubFixtures';
import { startFakeReceiver } from '../../../tests/support/startPubSubReceiver';

const source = createMqttSource({
  username: 'operator',
  passwordRef: 'password-1',
  allowUnencryptedPassword: true,
});

async function saveConnection(changes) {
  const harness = await startFakeReceiver({ source, secrets: { 'password-1': 'secret' } });
  const values = createSourceFormValues(source);
  const connection = { ...values.connection, ...changes };
  await saveSource(
    harness,
    source.workspaceId,
    source,
    sourceFormSchema.parse({ ...values, connection }),
  );
  await jest.advanceTimersByTimeAsync(0);
  return harness;
}

it('keeps the password and its consent when the topic changes', async () => {
  const { transport } = await saveConnection({ topic: 'oven' });

  expect(transport.openAttempts.at(-1)).toMatchObject({ topicFilter: 'oven', password: 'secret' });
});

it('asks for the password when the broker changes', async () => {
  const { getPrompt } = await saveConnection({ brokerUrl: 'mqtts://127.0.0.2' });

  expect(getPrompt()).toMatchObject({ kind: 'password' });
});

it('ends the consent to an unencrypted password when the broker changes', async () => {
  const { getDocument } = await saveConnection({ brokerUrl: 'mqtt://127.0.0.2' });

  expect(getDocument().sources[0].allowUnencryptedPassword).toBeUndefined();
});
