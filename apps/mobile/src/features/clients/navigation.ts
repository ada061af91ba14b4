import { router } from 'expo-router';
import { runIfOnline } from '../../api/online';

export function openClient({ id }: { id: string }): void {
  router.push(`/clients/${id}`);
}

export function openClientEditor(clientId: string): void {
  runIfOnline(() => router.push(`/clients/${clientId}/edit`));
}

export function openNewClient(): void {
  runIfOnline(() => router.push('/clients/new'));
}

export function openContactImport(): void {
  runIfOnline(() => router.push('/clients/import'));
}
