import { ChannelError } from '../errors';
import type { ChannelSecurityToken } from '../generated/types';
import type { ChunkCipher } from '../security/chunkCiphers';

export const REQUESTED_TOKEN_LIFETIME_MS = 3_600_000;
const MIN_TOKEN_LIFETIME_MS = 1_000;

// Fractions of a token's lifetime (OPC 10000-4 §5.6.2.1).
const RENEWAL_FRACTION = 0.75;
const ACCEPTANCE_FRACTION = 1.25;

interface SecurityToken {
  tokenId: number;
  cipher: ChunkCipher | null;
  /** On the monotonic clock. The token's `createdAt` is ignored: the server's clock may be wrong. */
  expiryTimeMs: number;
}

/** The tokens of one SecureChannel, and the timer that renews them. */
export class SecurityTokens {
  /** 0 until the first token is issued. */
  channelId = 0;

  private currentToken: SecurityToken | null = null;
  private previousTokens: SecurityToken[] = [];
  private renewalTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onRenewalDue: () => void) {}

  addToken(
    { channelId, tokenId, revisedLifetime }: ChannelSecurityToken,
    cipher: ChunkCipher | null,
  ): void {
    const nowMs = performance.now();
    if (this.currentToken) {
      this.verifyChannelId(channelId);
      const tokens = [this.currentToken, ...this.previousTokens];
      this.previousTokens = tokens.filter((token) => token.expiryTimeMs > nowMs);
    }
    const lifetimeMs = Math.max(
      Math.min(revisedLifetime || Infinity, REQUESTED_TOKEN_LIFETIME_MS),
      MIN_TOKEN_LIFETIME_MS,
    );
    this.channelId = channelId;
    this.currentToken = { tokenId, cipher, expiryTimeMs: nowMs + lifetimeMs * ACCEPTANCE_FRACTION };
    this.renewalTimer = setTimeout(this.onRenewalDue, lifetimeMs * RENEWAL_FRACTION);
  }

  getSendingToken(): SecurityToken {
    if (!this.currentToken) throw new Error('the SecureChannel has no token');
    return this.currentToken;
  }

  /** After a renewal, a server may keep using earlier tokens, typically for Publish responses. */
  getReceivingToken(channelId: number, tokenId: number): SecurityToken {
    this.verifyChannelId(channelId);
    if (this.currentToken?.tokenId === tokenId) return this.currentToken;
    const token = this.previousTokens.find((previous) => previous.tokenId === tokenId);
    if (!token || token.expiryTimeMs <= performance.now()) {
      throw new ChannelError('protocolViolation', `tokenId ${tokenId} is unknown or expired`);
    }
    return token;
  }

  stopRenewal(): void {
    clearTimeout(this.renewalTimer);
  }

  private verifyChannelId(channelId: number): void {
    if (channelId !== this.channelId) {
      throw new ChannelError(
        'protocolViolation',
        `secureChannelId ${channelId} is not the expected ${this.channelId}`,
      );
    }
  }
}
