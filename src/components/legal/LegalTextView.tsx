import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { ScreenContainer } from '../common/ScreenContainer';
import { ScreenHeader } from '../common/ScreenHeader';

interface LegalDocumentProps {
  title: string;
  summary: string;
  sections: readonly { title: string; body: string }[];
}

export function LegalTextView({ title, summary, sections }: LegalDocumentProps): ReactElement {
  return (
    <ScreenContainer header={<ScreenHeader title={title} />}>
      <AppText variant="figure">{summary}</AppText>
      {sections.map((section) => (
        <View key={section.title} style={styles.section}>
          <AppText role="heading" variant="bodyStrong" color={colors.accent}>
            {section.title}
          </AppText>
          <AppText selectable color={colors.textSecondary}>
            {section.body}
          </AppText>
        </View>
      ))}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, marginTop: spacing.sm } });
