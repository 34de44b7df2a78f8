import type { AuthType, MessageMode } from '@/opcua/connectionTypes';

export const NO_SECURITY_DESCRIPTION = 'Neither encrypted nor verified';

export const MESSAGE_MODE_LABELS: Record<MessageMode, string> = {
  None: NO_SECURITY_DESCRIPTION,
  Sign: 'Sign',
  SignAndEncrypt: 'Sign and encrypt',
};

export const AUTH_TYPE_LABELS: Record<AuthType, string> = {
  anonymous: 'Anonymous',
  username: 'Username',
  certificate: 'Certificate',
};

/** `Basic256Sha256 · Sign and encrypt` */
export function formatSecurity(policyName: string, messageMode: MessageMode): string {
  return `${policyName} · ${MESSAGE_MODE_LABELS[messageMode]}`;
}
