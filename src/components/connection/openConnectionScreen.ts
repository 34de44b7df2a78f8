import { router } from 'expo-router';

export function openConnectionScreen(serverId: string): void {
  router.navigate(`/server/${serverId}/connection`);
}
