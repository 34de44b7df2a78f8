export { WorkspaceListScreen as default } from '@/components/workspaces/WorkspaceListScreen';
