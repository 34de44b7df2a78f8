import { X509Certificate } from 'node:crypto';

import { BuiltInType } from '@/opcua/builtInTypes';
import { AUTH_TYPES } from '@/opcua/connectionTypes';
import { NotConnectedError } from '@/opcua/errors';

import { describeContract } from './describeContract';
import { TEST_LOGIN } from '../../../dev/simulator/logins';
import { LineNodeIds, NamespaceUris } from '../../../dev/simulator/model/nodeIds';
import { ENCRYPTED, readValue, SECURITY_PAIRS } from '../../support/testClient';
import { waitUntil } from '../../support/waitUntil';

describeContract({}, (context) => {
  function readSetpoint() {
    return readValue(context.client, LineNodeIds.speedSetpoint);
  }

  it('lists every policy and mode with every user token type', async () => {
    const { client, endpointUrl } = context;

    const endpoints = await client.getEndpoints({ endpointUrl, networkInterface: null });

    expect(endpoints).toHaveLength(SECURITY_PAIRS.length);
    for (const pair of SECURITY_PAIRS) {
      expect(endpoints).toContainEqual(expect.objectContaining({ ...pair, authTypes: AUTH_TYPES }));
    }
  });

  it('describes the server after connecting', async () => {
    const { namespaceUris, productName } = await context.connect();

    expect(namespaceUris[3]).toBe(NamespaceUris.line);
    expect(productName).toBe('Bottling line simulator');
  });

  it('presents an X.509 certificate that matches its thumbprint and application URI', async () => {
    const { serverCertificate } = await context.connect(ENCRYPTED);

    const certificate = new X509Certificate(serverCertificate.certificateDer);
    expect(certificate.fingerprint.replaceAll(':', '')).toBe(serverCertificate.thumbprintSha1);
    expect(certificate.subjectAltName).toContain(serverCertificate.applicationUri);
  });

  it('creates no session with an untrusted server', async () => {
    const connecting = context.connect({ ...ENCRYPTED, isServerTrusted: () => false });

    await expect(connecting).rejects.toMatchObject({
      details: {
        stage: 'certificate',
        reason: 'serverCertificateUntrusted',
        serverCertificate: { applicationUri: NamespaceUris.application },
      },
    });
    expect(await context.server.getSessionCount()).toBe(0);
  });

  it('fails when the server does not offer the policy with the mode', async () => {
    const connecting = context.connect({ securityPolicy: 'Basic256Sha256', messageMode: 'None' });

    await expect(connecting).rejects.toMatchObject({
      details: { stage: 'endpoint', reason: 'endpointNotOffered' },
    });
  });

  it('accepts the test login', async () => {
    await context.connect({ userIdentity: { authType: 'username', ...TEST_LOGIN } });

    expect(await context.server.getSessionCount()).toBe(1);
  });

  it('rejects a wrong password', async () => {
    const userIdentity = { authType: 'username', ...TEST_LOGIN, password: 'wrong' } as const;

    await expect(context.connect({ userIdentity })).rejects.toMatchObject({
      details: { stage: 'login', reason: 'userRejected' },
    });
  });

  it('closes the session on disconnect', async () => {
    await context.connect();

    await context.client.disconnect();

    expect(await context.server.getSessionCount()).toBe(0);
  });

  it('aborts a pending connect on disconnect', async () => {
    const connecting = context.connect();

    void context.client.disconnect();

    await expect(connecting).rejects.toMatchObject({ details: { reason: 'aborted' } });
  });

  it('refuses a request without a session', async () => {
    await expect(readSetpoint()).rejects.toBeInstanceOf(NotConnectedError);
  });

  it('leaves the outcome of a pending write unknown on suspend', async () => {
    await context.connect();
    const value = { builtInType: BuiltInType.Int16, value: 900 };
    const writing = context.client.write({ nodeId: LineNodeIds.speedSetpoint, value });

    context.client.suspend();

    await expect(writing).rejects.toMatchObject({ reason: 'connectionLost' });
    // Only a reactivated session can be closed after the test.
    await context.connect();
  });

  it('reports a lost link once and then reactivates the same session', async () => {
    const onConnectionLost = jest.fn();
    await context.connect({ onConnectionLost });

    context.dropConnections();
    await waitUntil(() => onConnectionLost.mock.calls.length > 0);
    await expect(readSetpoint()).rejects.toBeInstanceOf(NotConnectedError);
    await context.connect();

    expect(onConnectionLost).toHaveBeenCalledTimes(1);
    expect(await context.server.getSessionCount()).toBe(1);
  });
});
