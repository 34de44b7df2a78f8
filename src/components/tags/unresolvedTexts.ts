import type { UnresolvedNode } from '@/models/nodes/NodeResolution';

export const UNRESOLVED_TEXTS: Record<UnresolvedNode['state'], { title: string; message: string }> =
  {
    conflict: {
      title: 'Node changed',
      message:
        'The saved NodeId and path no longer name the same node, which can follow a download to the PLC. The tag is neither read nor written until you re-link it.',
    },
    missing: {
      title: 'Node not found',
      message:
        'The server has no node with the saved NodeId or path. Re-link the tag to another node, or delete it.',
    },
  };
