import { Circle, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetRow } from '../../domain/widgets/widgetTimeline';
import type { WidgetProps } from './layoutProps';

/**
 * The small and medium home-screen widgets, and the lock-screen widget. The function is serialized
 * for the widget extension, so it can use only its arguments and @expo/ui.
 */
export function RodTimersWidget(
  props: Partial<WidgetProps>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { content, palette, url } = props;
  // WidgetKit renders its placeholder with no props.
  if (!content || !palette || !url) {
    return (
      <VStack modifiers={[containerBackground('black', 'widget')]}>
        <Image systemName="timer" color="white" />
      </VStack>
    );
  }

  const isSmall = environment.widgetFamily === 'systemSmall';
  const isMedium = environment.widgetFamily === 'systemMedium';
  const isLockScreen = environment.widgetFamily === 'accessoryRectangular';
  const fontSize = isMedium ? 16 : 13;
  const compactRowSpacing = isMedium ? 5 : 1;
  const rowSpacing = content.rows.length === 3 ? 10 : compactRowSpacing;

  const renderStrong = (text: string, size: number): ReactElement => (
    <Text modifiers={[font({ size, weight: 'bold' }), lineLimit(1)]}>{text}</Text>
  );

  const renderSecondary = (text: string, size: number): ReactElement => (
    <Text modifiers={[font({ size }), foregroundStyle(palette.textSecondary), lineLimit(1)]}>
      {text}
    </Text>
  );

  const renderClock = ({ clock, colour }: WidgetRow, size: number): ReactElement => {
    const modifiers = [
      monospacedDigit(),
      font({ size, weight: 'heavy' }),
      foregroundStyle(clock.mode === 'overtime' ? colour : palette.textPrimary),
      lineLimit(1),
      minimumScaleFactor(0.6),
    ];
    if (clock.mode === 'fixed') return <Text modifiers={modifiers}>{clock.text}</Text>;
    return <Text date={new Date(clock.endsAt)} dateStyle="timer" modifiers={modifiers} />;
  };

  // The lock screen is monochrome and has no room for a label, so a symbol shows the status.
  const renderMarker = ({ status, colour }: WidgetRow): ReactElement => {
    const symbols = {
      running: 'timer',
      expired: 'bell.fill',
      paused: 'pause.fill',
      stopped: 'stop.fill',
      idle: 'arrow.uturn.up',
    } as const;
    return isLockScreen ? (
      <Image systemName={symbols[status]} size={10} modifiers={[frame({ width: 12 })]} />
    ) : (
      <Circle modifiers={[foregroundStyle(colour), frame({ width: 8, height: 8 })]} />
    );
  };

  // A ticking Text takes all the width that it is offered, so its column has a fixed one.
  const clockColumn = [
    multilineTextAlignment('trailing'),
    frame({ width: fontSize * 4.2, alignment: 'trailing' }),
  ];

  const renderRow = (row: WidgetRow, index: number): ReactElement => (
    <VStack
      key={index}
      alignment="leading"
      spacing={-1}
      modifiers={[accessibilityElement('combine')]}
    >
      <HStack spacing={isMedium ? 8 : 4}>
        {renderMarker(row)}
        <HStack modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}>
          {renderStrong(row.name, fontSize)}
        </HStack>
        {isMedium && renderSecondary(row.statusLabel, 13)}
        <HStack modifiers={clockColumn}>{renderClock(row, fontSize)}</HStack>
      </HStack>
      {isSmall && (
        <HStack modifiers={[padding({ leading: 12 })]}>
          {renderSecondary(row.statusLabel, 10)}
        </HStack>
      )}
    </VStack>
  );

  const renderLargeRow = (row: WidgetRow, index: number): ReactElement => (
    <VStack
      key={index}
      alignment="leading"
      spacing={0}
      modifiers={[accessibilityElement('combine')]}
    >
      <HStack spacing={4}>
        {renderMarker(row)}
        {renderStrong(row.name, 13)}
        <Spacer minLength={0} />
        {renderSecondary(row.statusLabel, isMedium ? 13 : 10)}
      </HStack>
      {renderClock(row, content.rows.length === 1 ? 42 : 26)}
    </VStack>
  );

  const header = (
    <HStack spacing={6}>
      {renderStrong(content.title, isMedium ? 13 : 11)}
      <Spacer minLength={0} />
      {isMedium && renderSecondary(content.summary, 13)}
      {renderStrong(content.overflowLabel, isMedium ? 13 : 11)}
    </HStack>
  );

  const idleView = (
    <VStack spacing={4} modifiers={[multilineTextAlignment('center')]}>
      {!isLockScreen && <Image systemName="timer" size={28} color={palette.accent} />}
      {renderStrong(content.title, 16)}
      <Text modifiers={[font({ size: 12 }), foregroundStyle(palette.textSecondary)]}>
        {content.summary}
      </Text>
    </VStack>
  );

  const rodsView = isLockScreen ? (
    <HStack alignment="bottom" spacing={2}>
      <VStack spacing={0}>{content.rows.map(renderRow)}</VStack>
      {renderStrong(content.overflowLabel, fontSize)}
    </HStack>
  ) : (
    <VStack spacing={0}>
      {header}
      <VStack
        spacing={rowSpacing}
        modifiers={[frame({ maxHeight: Infinity, alignment: 'bottom' })]}
      >
        {content.rows.map(content.rows.length <= 2 ? renderLargeRow : renderRow)}
      </VStack>
    </VStack>
  );

  return (
    <VStack
      modifiers={[
        foregroundStyle(palette.textPrimary),
        containerBackground(palette.card, 'widget'),
        widgetURL(url),
      ]}
    >
      {content.rows.length === 0 ? idleView : rodsView}
    </VStack>
  );
}
