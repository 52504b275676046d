import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { requestCode, verifyCode } from '../../api/auth';
import { createApiClient } from '../../api/client';
import { getApiErrorCode, type ApiErrorCode } from '../../api/errors';
import { resolveLocale } from '../../i18n/resolveLocale';
import { useServices } from '../../services/ServicesContext';
import { useAuthentication } from './useAccount';

type ErrorKey = Extract<ParseKeys, `auth.errors.${string}`>;

const ERROR_KEYS = new Map<ApiErrorCode | null, ErrorKey>([
  ['invalid_request', 'auth.errors.invalidEmail'],
  ['code_incorrect', 'auth.errors.incorrectCode'],
  ['code_expired', 'auth.errors.expiredCode'],
  ['code_exhausted', 'auth.errors.exhaustedCode'],
  ['rate_limited', 'auth.errors.rateLimited'],
  ['mail_unavailable', 'auth.errors.mailUnavailable'],
]);

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { apiUrl } = useServices();
  const { i18n } = useTranslation();
  const locale = resolveLocale(null, [i18n.language]);
  return useMutation({
    mutationFn: (email) => requestCode(createApiClient(apiUrl), { email, locale }),
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const { apiUrl } = useServices();
  const { accountStore } = useAuthentication();
  return useMutation({
    mutationFn: async (code) =>
      accountStore.signIn(await verifyCode(createApiClient(apiUrl), { email, code })),
  });
}

export function useSignInErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();
  if (error === null) return undefined;
  return t(ERROR_KEYS.get(getApiErrorCode(error)) ?? 'auth.errors.unreachable');
}
