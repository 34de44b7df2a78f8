import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { ValueTree } from '@/components/values/ValueTree';
import { type CallResult, describeCallOutcome } from '@/models/methods/methodCall';

import { CallInputs } from './CallInputs';

/** The status, the outputs and the inputs of a finished call. */
export function CallResultView({ result }: { result: CallResult }): ReactElement {
  const { request, timeMs, outcome, response } = result;
  const { session, outputArguments } = request.signature;
  const outputValues = response?.outputArguments ?? [];
  return (
    <>
      <Notice {...describeCallOutcome(outcome)} />
      {outputValues.length > 0 && (
        <Section key={timeMs} title="Outputs">
          <RowGroup>
            {outputValues.map((value, index) => (
              <ValueTree
                key={index}
                name={outputArguments[index]?.name ?? `Output ${index + 1}`}
                value={value}
                dataType={outputArguments[index]?.dataType}
                dataTypes={session.dataTypes}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <CallInputs request={request} statusCodes={response?.inputArgumentResults} />
    </>
  );
}
