import { router } from 'expo-router';

export function openSourceEditor(sourceId: string): void {
  router.navigate(`/source/${sourceId}/edit`);
}

/** Without `writerKey`, the editor starts a layout for a writer that has not been seen. */
export function openLayoutEditor(sourceId: string, writerKey?: string): void {
  router.navigate({
    pathname: '/source/[sourceId]/raw-data-layout',
    params: { sourceId, writerKey },
  });
}
