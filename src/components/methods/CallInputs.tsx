import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { CallRequest } from '@/models/methods/methodCall';
import { formatInputValue } from '@/models/values/parseValue';
import type { StatusCode, Variant } from '@/opcua/builtInTypes';
import { getStatusName, isBadStatus } from '@/opcua/statusCodes';

interface CallInputsProps {
  request: CallRequest;
  /** The server's result for each input. A server may omit them when all are Good. */
  statusCodes?: readonly StatusCode[];
}

/** The parsed value of each input argument of a call. */
export function CallInputs({ request, statusCodes }: CallInputsProps): ReactElement | null {
  const { signature, inputValues } = request;
  if (inputValues.length === 0) return null;
  return (
    <Section title="Inputs">
      <RowGroup>
        {signature.inputArguments.map(({ name, dataType }, index) => {
          const text = formatInputValue(inputValues[index] as Variant, dataType.enumValues);
          const statusCode = statusCodes?.[index];
          return (
            <DetailRow key={index} label={name} value={text} isMono>
              {statusCode !== undefined && (
                <Badge
                  label={getStatusName(statusCode)}
                  tone={isBadStatus(statusCode) ? 'danger' : 'neutral'}
                  className="ml-2.5 max-w-[60%]"
                />
              )}
            </DetailRow>
          );
        })}
      </RowGroup>
    </Section>
  );
}
