import type { ReactElement } from 'react';
import { colors } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);

  return message ? (
    <AppText role="alert" variant="caption" color={colors.error}>
      {message}
    </AppText>
  ) : null;
}
