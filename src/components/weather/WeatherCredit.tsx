import type { ReactElement } from 'react';
import { colors } from '../../constants/theme';
import { joinParts } from '../../i18n/formats/joinParts';
import { AppText } from '../common/AppText';

interface WeatherCreditProps {
  sources: readonly { credit: string | null }[];
}

/** The attribution that the weather provider's licence requires beside its data. */
export function WeatherCredit({ sources }: WeatherCreditProps): ReactElement | null {
  const text = joinParts(...new Set(sources.map(({ credit }) => credit)));
  if (text === '') return null;

  return (
    <AppText variant="axis" color={colors.textMuted}>
      {text}
    </AppText>
  );
}
