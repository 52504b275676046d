import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import type { ShareCard } from '../../lib/sharing/shareCard';
import { Icon, type IconName } from '../common/Icon';
import { CardText } from './CardText';

/** The text of a card, below its picture. */
export function CardSummary({ card }: { card: ShareCard }): ReactElement {
  return (
    <View style={styles.summary}>
      {card.badge === null ? (
        <CardText variant="bodyStrong" color={colors.accent} style={styles.kicker}>
          {card.kicker}
        </CardText>
      ) : (
        <View style={styles.badge}>
          <Icon name="trophy" size={sizes.iconSmall} color={colors.onAccent} />
          <CardText variant="control" color={colors.onAccent} style={styles.kicker}>
            {card.badge}
          </CardText>
        </View>
      )}
      <CardText variant="display">{card.headline}</CardText>
      <CardText variant="title" numberOfLines={2}>
        {card.subtitle}
      </CardText>
      {card.spot ? <DetailLine icon="location-outline" text={card.spot} /> : null}
      {card.setup ? <DetailLine icon="construct-outline" text={card.setup} /> : null}
      <View style={styles.stats}>
        {card.stats.map(({ value, label }) => (
          <View key={label} style={styles.stat}>
            <CardText variant="title">{value}</CardText>
            <CardText color={colors.textSecondary}>{label}</CardText>
          </View>
        ))}
      </View>
    </View>
  );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.detailLine}>
      <Icon name={icon} size={sizes.icon} color={colors.accent} />
      <CardText
        variant="heading"
        color={colors.textSecondary}
        numberOfLines={2}
        style={styles.detailText}
      >
        {text}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.xxl },
  kicker: { letterSpacing: typography.label.letterSpacing, textTransform: 'uppercase' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  detailLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  detailText: { flex: 1 },
  stats: {
    flexDirection: 'row',
    gap: spacing.lg,
    marginTop: spacing.lg,
    paddingTop: spacing.lg,
    borderTopWidth: sizes.border,
    borderTopColor: colors.fieldBorder,
  },
  stat: { flexGrow: 1, flexShrink: 1 },
});
