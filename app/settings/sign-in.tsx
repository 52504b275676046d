import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntry } from '../../src/components/auth/CodeEntry';
import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { FieldError } from '../../src/components/common/FieldError';
import { ScreenContainer } from '../../src/components/common/ScreenContainer';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { useAccountContext } from '../../src/hooks/account/useAccount';
import { useRequestCode, useSignInErrorMessage } from '../../src/hooks/account/useSignIn';
import { useGoBack } from '../../src/hooks/common/useGoBack';

/** Replaces a token that the server refused. The account stays open throughout. */
export default function SignInAgainScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { email } = useAccountContext().user;
  const codeRequest = useRequestCode();
  const errorMessage = useSignInErrorMessage(codeRequest.error);

  if (codeRequest.isSuccess) return <CodeEntry email={email} onSignedIn={goBack} />;

  return (
    <ScreenContainer
      header={<ScreenHeader />}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button
            label={t('auth.sendCode')}
            isBusy={codeRequest.isPending}
            onPress={() => codeRequest.mutate(email)}
          />
        </>
      }
    >
      <EmptyState
        icon="key-outline"
        title={t('auth.signInAgainTitle')}
        message={t('auth.signInAgainMessage', { email })}
      />
    </ScreenContainer>
  );
}
