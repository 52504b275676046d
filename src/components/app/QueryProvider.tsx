import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { createQueryClient } from '../../hooks/log/queryClient';
import { useServices } from '../../services/ServicesContext';

/** Mount one for each account, so that no cached data passes from one account to the next. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { reportError } = useServices();
  const [queryClient] = useState(() => createQueryClient(reportError));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
