import type { ReactElement, ReactNode } from 'react';
import { useAccountFormatter } from '../../hooks/account/useAccountFormatter';
import { FormatterContext } from '../../hooks/common/useFormatter';
import { useQueryInvalidation } from '../../hooks/log/useQueryInvalidation';

export function SignedInProvider({ children }: { children: ReactNode }): ReactElement | null {
  useQueryInvalidation();
  const formatter = useAccountFormatter();
  if (formatter === undefined) return null;
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
