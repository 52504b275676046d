import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Rod } from '../../domain/records';
import { useCastAtTime } from '../../hooks/catches/useCatchQueries';
import { useFormatter } from '../../hooks/common/useFormatter';
import { joinParts } from '../../i18n/formats/joinParts';
import { AppText } from '../common/AppText';
import { RodDot } from '../common/RodDot';

/** Names the rod, and the setup that a catch at the instant `at` is credited to. */
export function CastCaption({ rod, at }: { rod: Rod; at: number }): ReactElement {
  const { formatSetup } = useFormatter();
  const { data: cast } = useCastAtTime(rod.id, at);

  return (
    <View style={styles.caption}>
      <RodDot color={rod.colour} size={spacing.sm} />
      <AppText variant="caption" numberOfLines={1} style={styles.text}>
        {joinParts(rod.name, cast && formatSetup(cast))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
