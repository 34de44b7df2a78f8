export { AppStack as default } from '@/components/layout/AppStack';
