import type { ReactElement, ReactNode } from 'react';
import { useAccountFormatter } from '../../hooks/useAccountFormatter';
import { FormatterContext } from '../../hooks/useFormatter';
import { useQueryInvalidation } from '../../hooks/useQueryInvalidation';

export function SignedInProvider({ children }: { children: ReactNode }): ReactElement | null {
  useQueryInvalidation();
  const formatter = useAccountFormatter();
  if (formatter === undefined) return null;
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
