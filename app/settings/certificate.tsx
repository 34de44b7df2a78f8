export { ClientCertificateScreen as default } from '@/components/certificates/ClientCertificateScreen';
