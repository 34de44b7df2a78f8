import { MAX_NAME_LENGTH } from '@/models/records/common';
import {
  AUTH_TYPES,
  type Endpoint,
  MESSAGE_MODES,
  SECURITY_POLICIES,
} from '@/opcua/connectionTypes';

import type { ServerFormValues } from './serverForm';

const DEPRECATED_POLICY_NAMES = ['Basic128Rsa15', 'Basic256'];

export function getPolicyName({ securityPolicy, securityPolicyUri }: Endpoint): string {
  return securityPolicy ?? securityPolicyUri.replace(/^.*#/, '');
}

export function isDeprecatedEndpoint(endpoint: Endpoint): boolean {
  return DEPRECATED_POLICY_NAMES.includes(getPolicyName(endpoint));
}

/** The mode counts more than the policy. Both constant lists are in ascending strength. */
function getStrength({ securityPolicy, messageMode }: Endpoint): number {
  const modeStrength = MESSAGE_MODES.indexOf(messageMode) * SECURITY_POLICIES.length;
  return modeStrength + SECURITY_POLICIES.indexOf(securityPolicy ?? 'None');
}

/**
 * Returns one endpoint for each supported policy and mode, strongest first. A server with several
 * host names repeats its endpoints for each.
 */
export function listEndpointChoices(endpoints: readonly Endpoint[]): Endpoint[] {
  const choices = new Map<string, Endpoint>();
  for (const endpoint of endpoints.filter(({ securityPolicy }) => securityPolicy !== null)) {
    const key = `${endpoint.securityPolicyUri} ${endpoint.messageMode}`;
    const offeredAuthTypes = [...(choices.get(key)?.authTypes ?? []), ...endpoint.authTypes];
    const authTypes = AUTH_TYPES.filter((authType) => offeredAuthTypes.includes(authType));
    choices.set(key, { ...endpoint, authTypes });
  }
  return [...choices.values()].sort((left, right) => getStrength(right) - getStrength(left));
}

/** Keeps the name that the user has entered, and the login if `endpoint` offers it. */
export function applyEndpoint(values: ServerFormValues, endpoint: Endpoint): ServerFormValues {
  const { applicationName, securityPolicy, messageMode, authTypes } = endpoint;
  return {
    ...values,
    name: values.name.trim() === '' ? applicationName.slice(0, MAX_NAME_LENGTH) : values.name,
    securityPolicy: securityPolicy ?? values.securityPolicy,
    messageMode: messageMode === 'None' ? values.messageMode : messageMode,
    authType: authTypes.includes(values.authType)
      ? values.authType
      : (authTypes[0] ?? values.authType),
  };
}
