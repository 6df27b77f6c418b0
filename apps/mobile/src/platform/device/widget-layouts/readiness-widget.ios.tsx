import { Gauge, HStack, Image, RoundedRectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { ReadinessWidgetContent } from '../../widgets';
import type { WidgetProps } from './layout-props';

export const ReadinessWidgetLayout = (
  props: WidgetProps<ReadinessWidgetContent>,
  environment: WidgetEnvironment,
): ReactElement => {
  'widget';
  const { content, url, themes } = props;
  if (!themes || !url)
    return (
      <ZStack modifiers={[containerBackground('transparent', 'widget')]}>
        <Text>Readiness</Text>
      </ZStack>
    );

  const MAX_BAR_HEIGHT = 44;
  const MIN_BAR_HEIGHT = 4;
  const colors = themes[environment.colorScheme ?? 'dark'];
  const scoreText = String(content?.score ?? '—');
  const renderText = (text: string, size: number, color: string): ReactElement => (
    <Text modifiers={[font({ size, weight: 'semibold' }), foregroundStyle(color)]}>{text}</Text>
  );

  if (environment.widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={[containerBackground('transparent', 'widget'), widgetURL(url)]}>
        <Gauge value={(content?.score ?? 0) / 100} modifiers={[gaugeStyle('circularCapacity')]} />
        <VStack spacing={0}>
          {renderText(scoreText, 18, themes.dark.textPrimary)}
          <Image systemName="bolt.heart" size={11} />
        </VStack>
      </ZStack>
    );
  }

  const todayColor = content?.isLow ? colors.warning : colors.accent;
  const bars = content?.days.map((day, index, days) => {
    const color = index === days.length - 1 ? todayColor : colors.borderStrong;
    const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * (day.score ?? 0)) / 100);
    return (
      <VStack key={index} spacing={3}>
        <RoundedRectangle
          cornerRadius={4}
          modifiers={[foregroundStyle(day.score === undefined ? colors.border : color), frame({ height })]}
        />
        {renderText(day.initial, 10, colors.textTertiary)}
      </VStack>
    );
  });

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        frame({ maxWidth: Infinity, alignment: 'leading' }),
        containerBackground(colors.surface, 'widget'),
        widgetURL(url),
      ]}
    >
      {renderText('READINESS', 11, colors.textTertiary)}
      {renderText(scoreText, 36, colors.textPrimary)}
      <Spacer minLength={0} />
      {bars ? (
        <HStack alignment="bottom" spacing={6}>
          {bars}
        </HStack>
      ) : (
        renderText('Open the app to see today’s.', 12, colors.textSecondary)
      )}
    </VStack>
  );
};
