import { useServerAction } from '@/hooks/useServerAction';
import { useShowToast } from '@/hooks/useShowToast';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { formatCount } from '@/lib/formatCount';
import type { ServerSession } from '@/models/connection/ServerSession';
import { relinkTags, type TagNode } from '@/models/tags/tagEdits';

/** Returns a function that saves the links that `readLinks` finds in `session`, and reports it. */
export function useRelinkTags(): (
  session: ServerSession,
  readLinks: () => Promise<TagNode[]>,
) => void {
  const updateWorkspace = useUpdateWorkspace();
  const showToast = useShowToast();
  const [, runAction] = useServerAction();

  return (session, readLinks) =>
    runAction(async () => {
      const tagNodes = await readLinks();
      if (updateWorkspace((document) => relinkTags(document, session, tagNodes))) {
        showToast({ message: `Re-linked ${formatCount(tagNodes.length, 'tag')}` });
      }
    });
}
