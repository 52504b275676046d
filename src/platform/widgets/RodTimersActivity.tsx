import { Capsule, Circle, HStack, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetClock, WidgetRow } from '../../domain/widgets/widgetTimeline';
import type { ActivityProps } from './layoutProps';

/**
 * The lock-screen banner and the Dynamic Island. The function is serialized for the widget
 * extension, so it can use only its arguments and @expo/ui.
 */
export function RodTimersActivity(
  props: ActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { palette } = props;
  const content = environment.isStale ? props.staleContent : props.content;
  const soonestRow = content.rows[content.soonestRowIndex];
  const primaryColor = foregroundStyle(palette.textPrimary);
  const secondaryText = [font({ size: 13 }), foregroundStyle(palette.textSecondary)];

  const getInterval = (clock: {
    startsAt: number;
    endsAt: number;
  }): { lower: Date; upper: Date } => ({
    lower: new Date(clock.startsAt),
    upper: new Date(clock.endsAt),
  });

  const renderTime = (clock: WidgetClock): ReactElement => {
    if (clock.mode === 'countdown') return <Text timerInterval={getInterval(clock)} countsDown />;
    if (clock.mode === 'overtime') return <Text date={new Date(clock.endsAt)} dateStyle="timer" />;
    return <Text>{clock.text}</Text>;
  };

  // A ticking Text takes all the width that it is offered, so its frame is fixed.
  const renderClock = ({ clock, colour }: WidgetRow, size: number): ReactElement => (
    <HStack
      modifiers={[
        monospacedDigit(),
        font({ size, weight: 'heavy' }),
        foregroundStyle(clock.mode === 'overtime' ? colour : palette.textPrimary),
        lineLimit(1),
        minimumScaleFactor(0.6),
        multilineTextAlignment('trailing'),
        frame({ width: size * 4, alignment: 'trailing' }),
      ]}
    >
      {renderTime(clock)}
    </HStack>
  );

  const renderName = ({ name, colour }: WidgetRow, size: number): ReactElement => (
    <HStack spacing={6} modifiers={[frame({ maxWidth: size * 6, alignment: 'leading' })]}>
      <Circle modifiers={[foregroundStyle(colour), frame({ width: 9, height: 9 })]} />
      <Text modifiers={[font({ size, weight: 'bold' }), primaryColor, lineLimit(1)]}>{name}</Text>
    </HStack>
  );

  const renderStatus = ({ clock, colour, statusLabel }: WidgetRow): ReactElement =>
    clock.mode === 'countdown' ? (
      <ProgressView
        timerInterval={getInterval(clock)}
        modifiers={[progressViewStyle('linear'), labelsHidden(), tint(colour)]}
      />
    ) : (
      <Text modifiers={secondaryText}>{statusLabel}</Text>
    );

  const renderCapsule = (width: number, height: number): ReactElement => (
    <Capsule modifiers={[foregroundStyle(palette.accent), frame({ width, height })]} />
  );

  const brandMark = (
    <VStack spacing={0}>
      {renderCapsule(16, 1.5)}
      <HStack alignment="top" spacing={1.5}>
        {[6, 2, 7].map((lineHeight) => (
          <VStack key={lineHeight} spacing={0}>
            {renderCapsule(0.7, lineHeight)}
            {renderCapsule(3, 6)}
          </VStack>
        ))}
      </HStack>
    </VStack>
  );
  const rows = content.rows.map((row, index) => (
    <HStack key={index} spacing={8} modifiers={[accessibilityElement('combine')]}>
      {renderName(row, 16)}
      {renderStatus(row)}
      <Spacer minLength={0} />
      {renderClock(row, 18)}
    </HStack>
  ));
  const headerText = [font({ size: 13, weight: 'bold' }), primaryColor, lineLimit(1)];
  const title = <Text modifiers={headerText}>{content.title}</Text>;
  const totals = (
    <HStack spacing={content.overflowLabel ? 8 : 0}>
      <Text modifiers={secondaryText}>{content.summary}</Text>
      <Text modifiers={headerText}>{content.overflowLabel}</Text>
    </HStack>
  );

  return {
    banner: (
      <VStack
        spacing={6}
        modifiers={[lineLimit(1), padding({ all: 14 }), activityBackgroundTint(palette.card)]}
      >
        <HStack spacing={8}>
          {brandMark}
          {title}
          <Spacer />
          {totals}
        </HStack>
        {rows}
      </VStack>
    ),
    // The watch's Smart Stack and CarPlay.
    bannerSmall: (
      <VStack spacing={0} modifiers={[padding({ all: 6 }), activityBackgroundTint(palette.card)]}>
        {content.rows.map((row, index) => (
          <HStack key={index}>
            {renderName(row, 12)}
            <Spacer minLength={0} />
            {renderClock(row, 12)}
          </HStack>
        ))}
      </VStack>
    ),
    compactLeading: soonestRow && renderName(soonestRow, 11),
    compactTrailing: soonestRow && renderClock(soonestRow, 13),
    minimal: soonestRow && (
      <Text modifiers={[font({ size: 15, weight: 'heavy' }), foregroundStyle(soonestRow.colour)]}>
        {Array.from(soonestRow.name)[0]}
      </Text>
    ),
    expandedLeading: <HStack modifiers={[padding({ leading: 8 })]}>{title}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ trailing: 8 })]}>{totals}</HStack>,
    expandedBottom: (
      <VStack spacing={2} modifiers={[lineLimit(1), padding({ horizontal: 8 })]}>
        {rows}
      </VStack>
    ),
  };
}
