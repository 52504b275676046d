import type { ApiClient } from './client';

export async function revokeToken(api: ApiClient): Promise<void> {
  await api.post('/auth/sign-out');
}

export async function requestAccountDeletion(api: ApiClient): Promise<void> {
  await api.delete('/account');
}
