export { WorkspaceTreeScreen as default } from '@/components/tree/WorkspaceTreeScreen';
