export { SourceListScreen as default } from '@/components/sources/SourceListScreen';
