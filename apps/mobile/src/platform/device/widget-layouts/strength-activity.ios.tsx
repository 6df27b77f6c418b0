import { Button, HStack, Image, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  buttonStyle,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  layoutPriority,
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
import type { ActivityAction, StrengthActivityContent } from '../../live-activities';
import type { ActivityProps } from './layout-props';

export const StrengthActivityLayout = (
  props: ActivityProps<StrengthActivityContent>,
  environment: LiveActivityEnvironment,
): LiveActivityLayout => {
  'widget';
  const { content, colors, restStepSec } = props;
  const { rest } = content;
  // The activity becomes stale when the rest ends, which redraws it without the app.
  const isRestOver = rest !== undefined && (environment.isStale === true || rest.endsAt <= Date.now());
  const countdown =
    rest && !isRestOver
      ? { lower: new Date(rest.endsAt - rest.durationSec * 1000), upper: new Date(rest.endsAt) }
      : undefined;

  const renderText = (text: string, size: number, color: string, weight?: 'semibold'): ReactElement => (
    <Text modifiers={[font({ size, weight: weight ?? 'regular' }), foregroundStyle(color), lineLimit(1)]}>
      {text}
    </Text>
  );

  // A timer takes all the width that it is offered, so it needs a frame.
  const renderTimer = (size: number, width: number, alignment: 'leading' | 'trailing'): ReactElement => {
    const modifiers = [
      font({ size, weight: 'semibold' }),
      monospacedDigit(),
      foregroundStyle(rest ? colors.accent : colors.textPrimary),
      lineLimit(1),
      minimumScaleFactor(0.5),
      multilineTextAlignment(alignment),
      frame({ width, alignment }),
    ];
    if (countdown) return <Text timerInterval={countdown} modifiers={modifiers} />;
    if (isRestOver) return <Text modifiers={modifiers}>Go</Text>;
    return <Text date={new Date(content.startedAt)} dateStyle="timer" modifiers={modifiers} />;
  };

  const renderButton = (target: ActivityAction, label: string, spokenLabel: string): ReactElement => {
    const isPrimary = target === 'skipRest';
    return (
      <Button target={target} modifiers={[buttonStyle('plain'), accessibilityLabel(spokenLabel)]}>
        <ZStack
          modifiers={[
            frame({ width: 60, height: 44 }),
            background(isPrimary ? colors.accent : colors.surfaceRaised),
            cornerRadius(14),
          ]}
        >
          {renderText(label, 15, isPrimary ? colors.onAccent : colors.textPrimary, 'semibold')}
        </ZStack>
      </Button>
    );
  };

  const renderProgress = (style: 'linear' | 'circular'): ReactElement => (
    <ProgressView
      timerInterval={countdown}
      modifiers={[progressViewStyle(style), labelsHidden(), tint(colors.accent)]}
    />
  );

  const indicator = (
    <ZStack modifiers={[frame({ width: 22, height: 22 })]}>
      {countdown ? (
        renderProgress('circular')
      ) : (
        <Image systemName="dumbbell.fill" size={14} color={colors.accent} />
      )}
    </ZStack>
  );

  const details = (
    <VStack alignment="leading" spacing={6}>
      <HStack spacing={6}>
        <HStack alignment="firstTextBaseline" spacing={2}>
          {renderTimer(44, countdown ? 104 : 140, 'leading')}
          {!isRestOver && renderText(countdown ? 'rest' : 'elapsed', 13, colors.textSecondary)}
        </HStack>
        <Spacer />
        {countdown && renderButton('extendRest', `+${restStepSec}`, `Rest ${restStepSec} seconds more`)}
        {countdown && renderButton('skipRest', 'Skip', 'Skip rest')}
        {isRestOver && renderText('Rest finished', 15, colors.textSecondary)}
      </HStack>
      {countdown && renderProgress('linear')}
    </VStack>
  );

  const renderFooter = (leadingText: string, trailingText: string): ReactElement => (
    <HStack>
      {renderText(leadingText, 12, colors.textSecondary)}
      <Spacer />
      {renderText(trailingText, 12, colors.textSecondary)}
    </HStack>
  );

  return {
    banner: (
      <VStack
        spacing={6}
        modifiers={[padding({ horizontal: 16, vertical: 14 }), activityBackgroundTint(colors.surface)]}
      >
        <HStack spacing={8}>
          <ZStack modifiers={[frame({ width: 22, height: 22 }), background(colors.accent), cornerRadius(6)]}>
            <Image systemName="dumbbell.fill" size={11} color={colors.onAccent} />
          </ZStack>
          {renderText(content.title, 15, colors.textPrimary, 'semibold')}
          <Spacer />
          {content.nextSet !== '' && (
            <HStack spacing={4} modifiers={[layoutPriority(1)]}>
              {renderText('Next:', 13, colors.textSecondary)}
              {renderText(content.nextSet, 13, colors.textPrimary, 'semibold')}
            </HStack>
          )}
        </HStack>
        {details}
        {renderFooter(content.position, content.plates)}
      </VStack>
    ),
    compactLeading: indicator,
    compactTrailing: renderTimer(15, 46, 'trailing'),
    minimal: indicator,
    expandedLeading: (
      <HStack modifiers={[padding({ leading: 8 })]}>
        {renderText(content.position, 13, colors.textSecondary)}
      </HStack>
    ),
    expandedTrailing: (
      <HStack modifiers={[padding({ trailing: 8 })]}>
        {renderText(content.nextSet, 13, colors.textPrimary, 'semibold')}
      </HStack>
    ),
    expandedBottom: (
      <VStack spacing={6} modifiers={[padding({ horizontal: 8 })]}>
        {details}
        {renderFooter(content.title, content.plates)}
      </VStack>
    ),
  };
};
