import { DecodingError } from '@/opcua/encoding/DecodingError';
import { unpackExtensionObject } from '@/opcua/encoding/extensionObject';
import { decodeResponseMessage } from '@/opcua/encoding/serviceMessages';
import { ServiceError } from '@/opcua/errors';
import { decodeEventNotificationList } from '@/opcua/generated/decoders';
import * as services from '@/opcua/generated/services';
import { createBrowseCodec } from '@/opcua/services/createBrowseCodec';
import { createServerEvent } from '@/opcua/services/events/eventFields';
import { decodeHistoryValues } from '@/opcua/services/readHistory';

import { generateMutations } from '../support/mutateBytes';
import { REFERENCE_RESPONSES } from '../support/referenceResponses';

const CODECS = {
  ...services,
  BrowseService: createBrowseCodec(services.BrowseService, ['urn:plant']),
};

/** Also decodes the ExtensionObjects that hold history and events. */
function decodeMessage(serviceName: string, bytes: Uint8Array): void {
  const { response } = decodeResponseMessage(CODECS[serviceName], bytes);
  for (const { historyData } of serviceName === 'HistoryReadService' ? response.results : []) {
    unpackExtensionObject(historyData, historyData.typeId, decodeHistoryValues);
  }
  for (const data of response.notificationMessage?.notificationData ?? []) {
    const list = unpackExtensionObject(data, data.typeId, decodeEventNotificationList);
    list?.events.forEach(({ eventFields }) => createServerEvent(eventFields, 0));
  }
}

/**
 * Decodes `mutationCount` seeded mutations of service responses. Returns a description of each one
 * that fails with anything but a `DecodingError` or a `ServiceError`.
 */
export function mutateBinaryMessages(mutationCount: number, seed: number): string[] {
  const serviceNames = Object.keys(REFERENCE_RESPONSES);
  const samples = Object.values(REFERENCE_RESPONSES);
  const violations: string[] = [];
  for (const { sampleIndex, bytes } of generateMutations(samples, mutationCount, seed)) {
    try {
      // The Browse codec overwrites its input.
      decodeMessage(serviceNames[sampleIndex], bytes.slice());
    } catch (error) {
      if (error instanceof DecodingError || error instanceof ServiceError) continue;
      violations.push(
        `${serviceNames[sampleIndex]} threw ${error} for ${Buffer.from(bytes).toString('hex')}`,
      );
    }
  }
  return violations;
}
