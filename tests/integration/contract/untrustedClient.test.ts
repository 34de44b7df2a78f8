import { describeContract } from './describeContract';
import { ENCRYPTED } from '../../support/testClient';

describeContract({ rejectsClientCertificates: true }, (context) => {
  it('fails when the server does not trust the client certificate', async () => {
    await expect(context.connect(ENCRYPTED)).rejects.toMatchObject({
      details: { stage: 'certificate', reason: 'clientCertificateRejected' },
    });
  });
});
