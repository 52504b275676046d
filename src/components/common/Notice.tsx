import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './TextButton';

const ICON_COLORS = { info: colors.textSecondary, accent: colors.accent, error: colors.error };

/** An action that leaves the text less than this width wraps to a line of its own. */
const MIN_TEXT_WIDTH = 180;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof ICON_COLORS;
  icon?: IconName;
  action?: LabelledAction;
}

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <Card tone={tone === 'info' ? 'neutral' : tone} style={styles.notice}>
      <View accessible role={isError ? 'alert' : 'status'} style={styles.content}>
        {icon && <Icon name={icon} color={ICON_COLORS[tone]} />}
        <View style={styles.text}>
          {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
          <AppText variant="caption" color={title ? colors.textSecondary : colors.textPrimary}>
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button {...action} variant="tinted" isCompact />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.md,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 1,
    flexBasis: MIN_TEXT_WIDTH,
  },
  text: { flex: 1 },
});
