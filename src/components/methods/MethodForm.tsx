import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { FormScreen } from '@/components/layout/FormScreen';
import { UnsavedChangesGuard } from '@/components/layout/UnsavedChangesGuard';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePlatform } from '@/hooks/useDependencies';
import { useServerSession } from '@/hooks/useServerSession';
import { formatCount } from '@/lib/formatCount';
import { formatTime } from '@/lib/formatTime';
import type { CallRequest, CallResult } from '@/models/methods/methodCall';
import {
  getCallRestriction,
  isEditableArgument,
  type MethodSignature,
} from '@/models/methods/methodSignature';
import { parseValue } from '@/models/values/parseValue';

import { ArgumentInput } from './ArgumentInput';
import { CallResultView } from './CallResultView';

interface MethodFormProps {
  signature: MethodSignature;
  /** Set when `signature` could not be read again. */
  signatureError: string | null;
  lastResult: CallResult | null;
  onReadAgain(): void;
  /** Asks for the confirmation of a request with valid inputs. */
  onExecute(request: CallRequest): void;
}

/** Keeps its inputs while the server is disconnected. */
export function MethodForm({
  signature,
  signatureError,
  lastResult,
  onReadAgain,
  onExecute,
}: MethodFormProps): ReactElement {
  const { session, description, inputArguments } = signature;
  const { device } = usePlatform();
  const isSessionCurrent = useServerSession(session.serverId) === session;
  const [texts, setTexts] = useState(() => inputArguments.map(() => ''));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const restriction = signatureError ?? getCallRestriction(signature);
  const inputs = inputArguments.map((argument, index) => {
    const text = texts[index] ?? '';
    const parsed = parseValue(text, argument.dataType, device.getDigitGroupingSeparator());
    return { argument, text, parsed };
  });
  const inputValues = inputs.flatMap(({ parsed }) => (parsed.isValid ? parsed.value : []));
  const invalidCount = inputs.length - inputValues.length;

  function changeText(changedIndex: number, newText: string): void {
    setTexts(texts.map((text, index) => (index === changedIndex ? newText : text)));
  }

  function submitInputs(): void {
    setIsSubmitted(invalidCount > 0);
    if (invalidCount === 0) onExecute({ signature, inputValues });
  }

  const footer = (
    <>
      {isSubmitted && invalidCount > 0 && (
        <FieldError message={`Correct ${formatCount(invalidCount, 'argument')} first`} />
      )}
      <Button
        label="Execute"
        icon={Play}
        isDisabled={!isSessionCurrent || restriction !== null}
        onPress={submitInputs}
      />
    </>
  );
  return (
    <FormScreen header={<ConnectionBanner serverId={session.serverId} />} footer={footer}>
      {restriction !== null && (
        <Notice tone="warning" title="This method cannot be called" message={restriction}>
          {inputArguments.every(isEditableArgument) && (
            <NoticeButton label="Check again" onPress={onReadAgain} />
          )}
        </Notice>
      )}
      {description !== null && <Text color="foreground-muted">{description}</Text>}
      <Section title="Input arguments">
        {inputs.length === 0 && <Text color="foreground-muted">This method takes none.</Text>}
        {inputs.map(({ argument, text, parsed }, index) => (
          <ArgumentInput
            key={index}
            argument={argument}
            text={text}
            error={!parsed.isValid && (isSubmitted || text !== '') ? parsed.message : undefined}
            onChangeText={(newText) => changeText(index, newText)}
          />
        ))}
      </Section>
      {lastResult && (
        <Section title={`Last call · ${formatTime(lastResult.timeMs)}`}>
          <CallResultView result={lastResult} />
        </Section>
      )}
      <UnsavedChangesGuard hasUnsavedChanges={!lastResult && texts.some((text) => text !== '')} />
    </FormScreen>
  );
}
