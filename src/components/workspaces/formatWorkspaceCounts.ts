import { formatCount } from '@/lib/formatCount';
import type { WorkspaceDocument } from '@/models/records/workspace';

/** Returns, for example, `2 servers · 3 tables`. */
export function formatWorkspaceCounts({ servers, tables }: WorkspaceDocument): string {
  return `${formatCount(servers.length, 'server')} · ${formatCount(tables.length, 'table')}`;
}
