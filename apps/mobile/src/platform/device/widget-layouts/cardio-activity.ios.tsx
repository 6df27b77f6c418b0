import { HStack, Image, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement, ReactNode } from 'react';
import type { CardioActivityContent } from '../../live-activities';
import type { ActivityProps } from './layout-props';

export const CardioActivityLayout = (
  props: ActivityProps<CardioActivityContent>,
  environment: LiveActivityEnvironment,
): LiveActivityLayout => {
  'widget';
  const { content, colors } = props;
  const { timerStartedAt, split } = content;
  const isPaused = timerStartedAt === undefined;
  // A stale activity has had no update for a while, so its readings are out of date.
  const pace = environment.isStale ? '—' : content.pace;
  const heartRate = environment.isStale ? '' : content.heartRate;

  const getValueModifiers = (size: number, color: string): ReturnType<typeof font>[] => [
    font({ size, weight: 'semibold' }),
    monospacedDigit(),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.5),
  ];
  const renderValue = (text: string, size: number, color: string): ReactElement => (
    <Text modifiers={getValueModifiers(size, color)}>{text}</Text>
  );
  const renderCaption = (text: string): ReactElement => (
    <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.textSecondary), lineLimit(1)]}>{text}</Text>
  );
  const renderTimer = (size: number): ReactElement =>
    isPaused ? (
      renderValue(content.duration, size, colors.textSecondary)
    ) : (
      <Text
        date={new Date(timerStartedAt)}
        dateStyle="timer"
        modifiers={getValueModifiers(size, colors.textPrimary)}
      />
    );
  const renderMetric = (label: string, value: ReactNode, unit: string): ReactElement => (
    <VStack alignment="leading" spacing={0} modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}>
      {renderValue(label.toUpperCase(), 11, colors.textTertiary)}
      <HStack alignment="firstTextBaseline" spacing={2}>
        {value}
        {renderCaption(unit)}
      </HStack>
    </VStack>
  );

  const icon = (
    <Image systemName={isPaused ? 'pause.fill' : 'stopwatch.fill'} size={14} color={colors.accent} />
  );
  const title = renderValue(content.title, 15, colors.textPrimary);
  const status = isPaused ? renderValue('Paused', 13, colors.warning) : renderCaption(heartRate);
  const details = (
    <VStack spacing={8}>
      <HStack alignment="top" spacing={10}>
        {renderMetric(
          'Distance',
          renderValue(content.distance, 34, colors.textPrimary),
          content.distanceUnit,
        )}
        {renderMetric('Time', renderTimer(34), '')}
        {renderMetric(content.paceLabel, renderValue(pace, 34, colors.accent), '')}
      </HStack>
      {split && (
        <HStack spacing={10}>
          {renderCaption(split.startLabel)}
          <ProgressView
            value={split.fraction}
            modifiers={[progressViewStyle('linear'), tint(colors.accent)]}
          />
          {renderCaption(split.endLabel)}
        </HStack>
      )}
    </VStack>
  );

  return {
    banner: (
      <VStack
        spacing={10}
        modifiers={[padding({ horizontal: 16, vertical: 14 }), activityBackgroundTint(colors.surface)]}
      >
        <HStack spacing={8}>
          <ZStack modifiers={[frame({ width: 22, height: 22 }), background(colors.accent), cornerRadius(6)]}>
            <Image systemName="dumbbell.fill" size={11} color={colors.onAccent} />
          </ZStack>
          {title}
          <Spacer />
          {status}
        </HStack>
        {details}
      </VStack>
    ),
    compactLeading: split
      ? renderValue(`${content.distance} ${content.distanceUnit}`, 15, colors.accent)
      : icon,
    compactTrailing: (
      <HStack modifiers={[multilineTextAlignment('trailing'), frame({ width: 52, alignment: 'trailing' })]}>
        {renderTimer(15)}
      </HStack>
    ),
    minimal: icon,
    expandedLeading: <HStack modifiers={[padding({ leading: 8 })]}>{title}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ trailing: 8 })]}>{status}</HStack>,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{details}</VStack>,
  };
};
