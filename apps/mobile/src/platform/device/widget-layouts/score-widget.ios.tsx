import { Chart, Circle, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  padding,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { ScoreWidgetContent } from '../../widgets';
import type { WidgetProps } from './layout-props';

export const ScoreWidgetLayout = (
  props: WidgetProps<ScoreWidgetContent>,
  environment: WidgetEnvironment,
): ReactElement => {
  'widget';
  const { content, url, themes } = props;
  if (!themes || !url)
    return (
      <ZStack modifiers={[containerBackground('transparent', 'widget')]}>
        <Text>Score</Text>
      </ZStack>
    );

  const GAP_POINTS = 18;
  const isOnLockScreen = environment.widgetFamily === 'accessoryCircular';
  const colors = themes[isOnLockScreen ? 'dark' : (environment.colorScheme ?? 'dark')];
  const arcColor = isOnLockScreen ? colors.textPrimary : colors.accent;
  const delta = content?.delta ?? 0;
  const sectors = (content?.arcs ?? [{ points: 0, maxPoints: 1000 }]).flatMap((arc, index) => [
    { x: `gap-before-${index}`, y: GAP_POINTS / 2, color: '#00000000' },
    { x: `fill-${index}`, y: arc.points, color: arcColor },
    { x: `track-${index}`, y: arc.maxPoints - arc.points, color: `${arcColor}38` },
    { x: `gap-after-${index}`, y: GAP_POINTS / 2, color: '#00000000' },
  ]);

  const renderText = (text: string, size: number, color: string): ReactElement => (
    <Text modifiers={[font({ size, weight: 'semibold' }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>
  );

  return (
    <ZStack
      modifiers={[
        containerBackground(isOnLockScreen ? 'transparent' : colors.surface, 'widget'),
        widgetURL(url),
      ]}
    >
      <Chart
        type="pie"
        data={sectors}
        showGrid={false}
        showLegend={false}
        animate={false}
        pieStyle={{ innerRadius: 0.82, angularInset: 0, cornerRadius: 0, opacity: 1 }}
        modifiers={[accessibilityHidden(true)]}
      />
      {!isOnLockScreen && (
        <Circle
          modifiers={[
            foregroundStyle('transparent'),
            strokeBorder({ content: colors.border, shape: 'circle' }),
            padding({ all: 17 }),
          ]}
        />
      )}
      <VStack spacing={-2}>
        {!isOnLockScreen && renderText('Score', 11, colors.textTertiary)}
        {renderText(content?.total ?? '—', isOnLockScreen ? 17 : 34, colors.textPrimary)}
        {!isOnLockScreen && delta > 0 && renderText(`↑${delta}`, 13, colors.accent)}
        {!isOnLockScreen && delta < 0 && renderText(`↓${-delta}`, 13, colors.textSecondary)}
        {!isOnLockScreen && !content && renderText('Tap to open', 11, colors.textSecondary)}
      </VStack>
    </ZStack>
  );
};
