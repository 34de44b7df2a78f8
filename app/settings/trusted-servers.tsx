export { TrustedServersScreen as default } from '@/components/certificates/TrustedServersScreen';
