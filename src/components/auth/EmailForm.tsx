import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseEmail } from '../../domain/signInInput';
import { useRequestCode, useSignInErrorMessage } from '../../hooks/account/useSignIn';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const codeRequest = useRequestCode();
  const requestError = useSignInErrorMessage(codeRequest.error);
  const email = parseEmail(text);

  function submitEmail(): void {
    setIsSubmitted(true);
    if (email === null || codeRequest.isPending) return;
    codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
  }

  return (
    <>
      <TextField
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        value={text}
        error={isSubmitted && email === null ? t('auth.errors.invalidEmail') : requestError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={setText}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t(codeRequest.isError ? 'common.retry' : 'auth.sendCode')}
        isBusy={codeRequest.isPending}
        onPress={submitEmail}
      />
      <AppText variant="caption" align="center">
        {t('auth.noPassword')}
      </AppText>
    </>
  );
}
