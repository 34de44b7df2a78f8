import type { AuthType } from '../connectionTypes';
import { ASYMMETRIC_SUITES, type AsymmetricSuite, getSecurityPolicyUri } from './securityPolicies';
import { UserTokenType } from '../generated/enumerations';
import type { EndpointDescription } from '../generated/types';

export interface SelectedTokenPolicy {
  policyId: string | null;
  /** Encrypts the password or signs for the user certificate. `null` for policy None. */
  suite: AsymmetricSuite | null;
}

const TOKEN_TYPES: Record<AuthType, number> = {
  anonymous: UserTokenType.Anonymous,
  username: UserTokenType.UserName,
  certificate: UserTokenType.Certificate,
};

/** Returns the strongest UserTokenPolicy of `endpoint` that this client can use for `authType`. */
export function selectTokenPolicy(
  endpoint: EndpointDescription,
  authType: AuthType,
): SelectedTokenPolicy | null {
  const policies = endpoint.userIdentityTokens.filter(
    ({ tokenType }) => tokenType === TOKEN_TYPES[authType],
  );
  if (authType === 'anonymous') {
    return policies[0] ? { policyId: policies[0].policyId, suite: null } : null;
  }

  // A certificate proves nothing without a signature algorithm.
  const suites = authType === 'username' ? { ...ASYMMETRIC_SUITES, None: null } : ASYMMETRIC_SUITES;
  for (const [policyName, suite] of Object.entries(suites)) {
    // An empty securityPolicyUri stands for the endpoint's (OPC 10000-4 §7.42).
    const policy = policies.find(
      ({ securityPolicyUri }) =>
        (securityPolicyUri || endpoint.securityPolicyUri) === getSecurityPolicyUri(policyName),
    );
    if (policy) return { policyId: policy.policyId, suite };
  }
  return null;
}
