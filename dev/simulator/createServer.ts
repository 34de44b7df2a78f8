import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  fromURI,
  MessageSecurityMode,
  OPCUACertificateManager,
  OPCUAServer,
  RegisterServerMethod,
} from 'node-opcua';

import { MESSAGE_MODES, SECURITY_POLICIES } from '@/opcua/connectionTypes';
import { getSecurityPolicyUri } from '@/opcua/security/securityPolicies';

import { listNodesets } from './addressSpace/listNodesets';
import { isTestLogin } from './logins';
import { NamespaceUris } from './model/nodeIds';
import { createServerCredentials, SERVER_DESCRIPTION } from './serverIdentity';
import type { SimulatorOptions } from './simulatorTypes';
import { createTestCredentials } from './testCredentials';

/** Each manager has its own temporary directory, so parallel simulators share no trust list. */
function createCertificateManager(
  privateKeyPem: string,
  rejectsCertificates = false,
): OPCUACertificateManager {
  const pkiDirectory = mkdtempSync(path.join(tmpdir(), 'panelprobe-pki-'));
  process.once('exit', () => rmSync(pkiDirectory, { recursive: true, force: true }));
  const manager = new OPCUACertificateManager({
    rootFolder: pkiDirectory,
    automaticallyAcceptUnknownCertificate: !rejectsCertificates,
    disableFileWatchers: true,
  });
  // The manager generates a key unless it finds one.
  mkdirSync(path.dirname(manager.privateKey), { recursive: true });
  writeFileSync(manager.privateKey, privateKeyPem, { mode: 0o600 });
  return manager;
}

export function createServer(host: string, options: SimulatorOptions): OPCUAServer {
  const hostname = options.advertisedHostName ?? host;
  const issuer = options.hasCertificateChain
    ? createTestCredentials({ commonName: 'Plant CA', isAuthority: true })
    : undefined;
  const { privateKeyPem, certificatePem } = createServerCredentials({
    hostNames: [hostname, 'localhost'],
    issuer,
    ...options.certificate,
  });
  const manager = createCertificateManager(privateKeyPem, options.rejectsClientCertificates);
  const certificateFile = path.join(manager.rootDir, 'certificate.pem');
  writeFileSync(certificateFile, certificatePem + (issuer?.certificatePem ?? ''));

  const { applicationName, productName, softwareVersion } = SERVER_DESCRIPTION;
  const { securityPolicies = SECURITY_POLICIES, messageModes = MESSAGE_MODES } = options;
  return new OPCUAServer({
    host,
    hostname,
    port: options.port ?? 0,
    nodesets: listNodesets(options),
    registerServerMethod: RegisterServerMethod.HIDDEN,
    serverInfo: { applicationName, applicationUri: NamespaceUris.application },
    buildInfo: { productName, softwareVersion },

    securityPolicies: securityPolicies.map((policy) => fromURI(getSecurityPolicyUri(policy))),
    securityModes: messageModes.map((mode) => MessageSecurityMode[mode]),
    defaultSecureTokenLifetime: options.tokenLifetimeMs,
    certificateFile,
    serverCertificateManager: manager,
    userCertificateManager: createCertificateManager(
      privateKeyPem,
      options.rejectsUserCertificates,
    ),
    userManager: { isValidUser: isTestLogin },

    maxConnectionsPerEndpoint: 200,
    serverCapabilities: {
      maxSessions: options.maxSessions ?? 100,
      maxBrowseContinuationPoints: options.maxBrowseContinuationPoints,
      operationLimits: options.operationLimits,
    },
  });
}
