import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CatchEntry } from '../../src/components/catch/CatchEntry';

export default function EditCatchScreen(): ReactElement {
  const { catchId } = useLocalSearchParams<{ catchId: string }>();
  return <CatchEntry target={{ type: 'catch', id: catchId }} />;
}
