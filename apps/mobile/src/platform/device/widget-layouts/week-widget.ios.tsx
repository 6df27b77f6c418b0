import { Circle, HStack, Image, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  progressViewStyle,
  strokeBorder,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WeekWidgetContent } from '../../widgets';
import type { WidgetProps } from './layout-props';

export const WeekWidgetLayout = (
  props: WidgetProps<WeekWidgetContent>,
  environment: WidgetEnvironment,
): ReactElement => {
  'widget';
  const { content, url, themes } = props;
  if (!themes || !url)
    return (
      <ZStack modifiers={[containerBackground('transparent', 'widget')]}>
        <Text>This week</Text>
      </ZStack>
    );

  const SYMBOLS = {
    strength: 'dumbbell.fill',
    run: 'figure.run',
    ride: 'figure.outdoor.cycle',
    walk: 'figure.walk',
    hike: 'figure.hiking',
    row: 'figure.rower',
    swim: 'figure.pool.swim',
  } as const;
  const colors = themes[environment.colorScheme ?? 'dark'];
  // A tinted home screen keeps only opacity, which would hide a symbol on an opaque fill.
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';

  const renderText = (text: string, size: number, color: string, weight?: 'regular'): ReactElement => (
    <Text modifiers={[font({ size, weight: weight ?? 'semibold' }), foregroundStyle(color)]}>{text}</Text>
  );

  const goalFraction = content ? Math.min(1, content.activeMinutes / content.goalMinutes) : 0;
  if (environment.widgetFamily === 'accessoryRectangular') {
    const color = themes.dark.textPrimary;
    return (
      <VStack
        alignment="leading"
        spacing={2}
        modifiers={[containerBackground('transparent', 'widget'), widgetURL(url)]}
      >
        {renderText('Last 7 days', 13, color)}
        {renderText(content ? `${content.activeMinutes} of ${content.goalMinutes} min` : '—', 17, color)}
        <ProgressView value={goalFraction} modifiers={[progressViewStyle('linear')]} />
      </VStack>
    );
  }

  const getMarkerColors = (
    day: WeekWidgetContent['days'][number],
  ): Record<'fill' | 'border' | 'label', string> => {
    if (day.activity === 'strength' && !isTinted)
      return { fill: colors.accent, border: 'transparent', label: colors.onAccent };
    if (day.activity) return { fill: 'transparent', border: colors.accent, label: colors.textPrimary };
    if (day.isToday && !isTinted)
      return { fill: colors.textPrimary, border: 'transparent', label: colors.surface };
    if (day.isToday || day.isPlanned)
      return { fill: 'transparent', border: colors.borderStrong, label: colors.textPrimary };
    return { fill: 'transparent', border: 'transparent', label: colors.textTertiary };
  };

  const days = content?.days.map((day, index) => {
    const marker = getMarkerColors(day);
    const style = day.isPlanned && !day.activity ? { lineWidth: 1.5, dash: [3, 3] } : { lineWidth: 2 };
    return (
      <VStack key={index} spacing={6} modifiers={[frame({ maxWidth: Infinity })]}>
        {renderText(day.initial, 11, day.isToday ? colors.textPrimary : colors.textTertiary)}
        <ZStack modifiers={[frame({ width: 32, height: 32 })]}>
          <Circle
            modifiers={[
              foregroundStyle(marker.fill),
              strokeBorder({ content: marker.border, style, shape: 'circle' }),
            ]}
          />
          {day.activity ? (
            <Image systemName={SYMBOLS[day.activity]} size={14} color={marker.label} />
          ) : (
            renderText(day.dayOfMonth, 15, marker.label)
          )}
        </ZStack>
      </VStack>
    );
  });

  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[containerBackground(colors.surface, 'widget'), widgetURL(url)]}
    >
      <HStack alignment="firstTextBaseline" spacing={4}>
        {renderText(String(content?.activeMinutes ?? '—'), 32, colors.textPrimary)}
        {renderText(
          content ? `of ${content.goalMinutes} active min` : 'active min',
          13,
          colors.textSecondary,
          'regular',
        )}
        <Spacer />
        {renderText('7 DAYS', 11, colors.textTertiary)}
      </HStack>
      <ProgressView value={goalFraction} modifiers={[progressViewStyle('linear'), tint(colors.accent)]} />
      <Spacer minLength={0} />
      {days ? (
        <HStack spacing={0}>{days}</HStack>
      ) : (
        renderText('Open the app to see your week.', 13, colors.textSecondary, 'regular')
      )}
    </VStack>
  );
};
