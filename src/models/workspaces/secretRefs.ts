import type { WorkspaceDocument } from '@/models/records/workspace';

/** Returns every reference from `document` into the secret store. */
export function getSecretRefs(document: WorkspaceDocument): string[] {
  return [
    ...document.servers.flatMap((server) => [server.passwordRef, server.userCertificate?.keyRef]),
    ...document.sources.flatMap((source) => [
      source.transport === 'mqtt' ? source.passwordRef : undefined,
      source.securityKeysRef,
    ]),
  ].filter((secretRef) => secretRef !== undefined);
}

/**
 * Returns `document` with each secret reference replaced by its entry in `newRefs`. A reference
 * without an entry is removed, together with the user certificate that it belongs to.
 */
export function replaceSecretRefs(
  document: WorkspaceDocument,
  newRefs: ReadonlyMap<string | undefined, string>,
): WorkspaceDocument {
  return {
    ...document,
    servers: document.servers.map(({ passwordRef, userCertificate, ...server }) => {
      const keyRef = newRefs.get(userCertificate?.keyRef);
      return {
        ...server,
        passwordRef: newRefs.get(passwordRef),
        userCertificate: userCertificate && keyRef ? { ...userCertificate, keyRef } : undefined,
      };
    }),
    sources: document.sources.map((source) => ({
      ...source,
      ...(source.transport === 'mqtt' && { passwordRef: newRefs.get(source.passwordRef) }),
      securityKeysRef: newRefs.get(source.securityKeysRef),
    })),
  };
}
