import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BrandHero } from '../../src/components/auth/BrandHero';
import { EmailForm } from '../../src/components/auth/EmailForm';
import { DepthContours } from '../../src/components/common/DepthContours';
import { ScreenContainer } from '../../src/components/common/ScreenContainer';

export default function SignInScreen(): ReactElement {
  return (
    <ScreenContainer
      background={<DepthContours centerX={0.85} centerY={0.2} ringCount={14} />}
      footer={
        <EmailForm
          onCodeSent={(email) => router.navigate({ pathname: '/verify', params: { email } })}
        />
      }
    >
      <BrandHero />
    </ScreenContainer>
  );
}
