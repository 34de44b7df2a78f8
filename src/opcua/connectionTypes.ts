import type { NetworkInterface } from '@/platform/network';

export const SECURITY_POLICIES = [
  'None',
  'Basic256Sha256',
  'Aes128Sha256RsaOaep',
  'Aes256Sha256RsaPss',
] as const;
export type SecurityPolicy = (typeof SECURITY_POLICIES)[number];

export const MESSAGE_MODES = ['None', 'Sign', 'SignAndEncrypt'] as const;
export type MessageMode = (typeof MESSAGE_MODES)[number];

export const AUTH_TYPES = ['anonymous', 'username', 'certificate'] as const;
export type AuthType = (typeof AUTH_TYPES)[number];

export interface ServerAddress {
  /** The socket always uses this host and port, whatever URL the server advertises. */
  endpointUrl: string;
  /** `null` uses the system's route. */
  networkInterface: NetworkInterface | null;
}

export interface ServerCertificate {
  /** The leaf certificate, without the chain that the server may append. */
  certificateDer: Uint8Array;
  /** 40 upper-case hex digits. */
  thumbprintSha1: string;
  /** From the endpoint's ApplicationDescription. */
  applicationUri: string;
}

/** One opc.tcp endpoint that a server offers. */
export interface Endpoint {
  /** `null` for a policy that this client does not implement. */
  securityPolicy: SecurityPolicy | null;
  securityPolicyUri: string;
  messageMode: MessageMode;
  authTypes: AuthType[];
  applicationName: string;
  serverCertificate: ServerCertificate | null;
}

export interface CertificateCredentials {
  /** The leaf certificate, optionally followed by its issuers. */
  certificateDer: Uint8Array;
  /** Unencrypted PKCS#8. */
  privateKeyPem: string;
}

export interface ApplicationCredentials extends CertificateCredentials {
  /** Equals the certificate's subjectAltName URI (OPC 10000-6 §6.2.2). */
  applicationUri: string;
}

export type UserIdentity =
  | { authType: 'anonymous' }
  | { authType: 'username'; username: string; password: string }
  | ({ authType: 'certificate' } & CertificateCredentials);

/**
 * A login needs the application's certificate even with policy None: open62541 1.5 confirms its own
 * certificate in CreateSession only to a client that sends one.
 */
export function needsApplicationCredentials(
  securityPolicy: SecurityPolicy,
  authType: AuthType,
): boolean {
  return securityPolicy !== 'None' || authType !== 'anonymous';
}

export interface ConnectOptions extends ServerAddress {
  securityPolicy: SecurityPolicy;
  messageMode: MessageMode;
  /** `null` only when `needsApplicationCredentials` is false. */
  applicationCredentials: ApplicationCredentials | null;
  userIdentity: UserIdentity;
  /** Whether the user agreed to send the password although nothing encrypts it. */
  allowUnencryptedPassword: boolean;
  /**
   * Called on every connect, before any credential is sent. `certificate` is `null` when the
   * endpoint carries none. Returning false fails the connect with `serverCertificateUntrusted`.
   */
  isServerTrusted(certificate: ServerCertificate | null): boolean;
  /** Called at most once after a successful connect, and never for `disconnect` or `suspend`. */
  onConnectionLost(error: Error): void;
}

export interface SessionInfo {
  /** The NamespaceArray, read on every connect. */
  namespaceUris: string[];
  serverCertificate: ServerCertificate | null;
  localAddress: string | null;
  productName: string | null;
  softwareVersion: string | null;
  /** The server's clock minus the device's clock. */
  clockOffsetMs: number | null;
}
