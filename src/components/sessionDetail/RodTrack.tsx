import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, sizes } from '../../constants/theme';
import { mergeCastSpans, type RodActivity, type TimeSpan } from '../../domain/session/rodActivity';
import { Icon } from '../common/Icon';

const LARGE_MARK_SIZE = 20;
const SMALL_MARK_SIZE = 10;
const FISH_ICON_SIZE = 12;
/** With more catches than this, large marks would cover each other. */
const MAX_LARGE_MARK_COUNT = 8;
/** A shorter gap between two casts, as a fraction of the session, is too narrow to draw. */
const MIN_GAP_FRACTION = 0.01;
const SPAN_OPACITY = 0.45;

interface RodTrackProps {
  activity: RodActivity;
  sessionSpan: TimeSpan;
}

/** Draws a bar for each period that the rod was in the water, and a mark for each catch. */
export function RodTrack({ activity, sessionSpan }: RodTrackProps): ReactElement {
  const { rod, casts, catches } = activity;
  const getPercent = scaleLinear([sessionSpan.startAt, sessionSpan.endAt], [0, 100]).clamp(true);
  const spans = mergeCastSpans(casts, (sessionSpan.endAt - sessionSpan.startAt) * MIN_GAP_FRACTION);
  const hasLargeMarks = catches.length <= MAX_LARGE_MARK_COUNT;
  const markSize = hasLargeMarks ? LARGE_MARK_SIZE : SMALL_MARK_SIZE;
  const markStyle = {
    width: markSize,
    height: markSize,
    marginLeft: -markSize / 2,
    backgroundColor: rod.colour,
  };

  return (
    <View style={styles.track}>
      {spans.map(({ startAt, endAt }) => (
        <View
          key={startAt}
          style={[
            styles.span,
            {
              left: `${getPercent(startAt)}%`,
              right: `${100 - getPercent(endAt)}%`,
              backgroundColor: applyOpacity(rod.colour, SPAN_OPACITY),
            },
          ]}
        />
      ))}
      {catches.map(({ id, at }) => (
        <View key={id} style={[styles.mark, markStyle, { left: `${getPercent(at)}%` }]}>
          {hasLargeMarks && <Icon name="fish" size={FISH_ICON_SIZE} color={colors.onAccent} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: 'center', height: LARGE_MARK_SIZE },
  span: { position: 'absolute', height: sizes.progressBar, borderRadius: radii.pill },
  mark: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.card,
  },
});
