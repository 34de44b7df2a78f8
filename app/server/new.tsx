export { ServerEditScreen as default } from '@/components/serverEdit/ServerEditScreen';
