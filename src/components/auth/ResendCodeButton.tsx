import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getRemainingSeconds } from '../../domain/session/timer';
import { useRequestCode, useSignInErrorMessage } from '../../hooks/account/useSignIn';
import { useClockValue } from '../../hooks/common/useClockValue';
import { useToast } from '../../hooks/common/useToast';
import { FieldError } from '../common/FieldError';
import { TextButton } from '../common/TextButton';

/** A new code replaces the previous one, whose mail needs this time to arrive. */
const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const codeRequest = useRequestCode();
  const errorMessage = useSignInErrorMessage(codeRequest.error);
  const [sentAt, setSentAt] = useState(Date.now);
  const seconds = useClockValue((now) => getRemainingSeconds(sentAt + RESEND_DELAY_MS, now));

  function handleSent(): void {
    setSentAt(Date.now());
    showToast(t('auth.resent'));
    onSent();
  }

  return (
    <>
      <TextButton
        label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
        isDisabled={seconds > 0 || codeRequest.isPending}
        style={styles.button}
        onPress={() => codeRequest.mutate(email, { onSuccess: handleSent })}
      />
      <FieldError message={errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
