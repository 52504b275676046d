import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { CODE_LENGTH } from '../../domain/signInInput';
import { useSignInErrorMessage, useVerifyCode } from '../../hooks/account/useSignIn';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DepthContours } from '../common/DepthContours';
import { FieldError } from '../common/FieldError';
import { ScreenContainer } from '../common/ScreenContainer';
import { ScreenHeader } from '../common/ScreenHeader';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeEntryProps {
  email: string;
  onSignedIn?: () => void;
}

export function CodeEntry({ email, onSignedIn }: CodeEntryProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verifyMutation = useVerifyCode(email);
  const errorMessage = useSignInErrorMessage(verifyMutation.error);

  function submitCode(completeCode: string): void {
    verifyMutation.mutate(completeCode, { onSuccess: onSignedIn });
  }

  function changeCode(nextCode: string): void {
    if (nextCode === code || verifyMutation.isPending) return;
    setCode(nextCode);
    verifyMutation.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <ScreenContainer
      background={<DepthContours centerX={0.95} centerY={0.02} ringCount={8} />}
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('auth.signIn')}
          isBusy={verifyMutation.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <AppText role="heading" variant="title">
        {t('auth.codeTitle')}
      </AppText>
      <AppText color={colors.textSecondary}>{t('auth.codeMessage', { email })}</AppText>
      <CodeInput code={code} hasError={verifyMutation.isError} onChange={changeCode} />
      <FieldError message={errorMessage} />
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
    </ScreenContainer>
  );
}
