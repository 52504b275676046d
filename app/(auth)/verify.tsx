import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CodeEntry } from '../../src/components/auth/CodeEntry';

export default function VerifyScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email === undefined ? <Redirect href="/sign-in" /> : <CodeEntry email={email} />;
}
