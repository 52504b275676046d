import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';

interface ReportCardProps extends ComponentProps<typeof SectionHeader> {
  conclusion?: string;
  children: ReactNode;
}

export function ReportCard({
  conclusion,
  children,
  ...headerProps
}: ReportCardProps): ReactElement {
  return (
    <Card>
      <View>
        <SectionHeader {...headerProps} />
        {conclusion ? <AppText variant="heading">{conclusion}</AppText> : null}
      </View>
      {children}
    </Card>
  );
}
