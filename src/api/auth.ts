import type { ApiClient } from './client';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

export async function requestCode(api: ApiClient, body: Schemas['CodeRequest']): Promise<void> {
  await api.post('/auth/code', body);
}

export async function verifyCode(
  api: ApiClient,
  body: Schemas['VerifyRequest'],
): Promise<Schemas['VerifyResponse']> {
  const response = await api.post<Schemas['VerifyResponse']>('/auth/verify', body);
  return response.data;
}
