import { Capsule, HStack, Image, RoundedRectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { PlateGlyph } from '@tracker/core';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { PlanWidgetContent } from '../../widgets';
import type { WidgetProps } from './layout-props';

export const PlanWidgetLayout = (
  props: WidgetProps<PlanWidgetContent>,
  environment: WidgetEnvironment,
): ReactElement => {
  'widget';
  const { url, themes } = props;
  if (!themes || !url)
    return (
      <ZStack modifiers={[containerBackground('transparent', 'widget')]}>
        <Text>Today</Text>
      </ZStack>
    );

  const MAX_PLATE_COUNT = 5;
  const colors = themes[environment.colorScheme ?? 'dark'];
  const content = props.content ?? {
    overline: 'Today',
    title: 'Your next session',
    detail: 'Open the app to see it',
    actionLabel: 'Open',
    lifts: [],
  };
  const renderText = (text: string, size: number, color: string, weight?: 'semibold'): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: weight ?? 'regular' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );

  if (environment.widgetFamily === 'accessoryRectangular') {
    const color = themes.dark.textPrimary;
    return (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[
          frame({ maxWidth: Infinity, alignment: 'leading' }),
          containerBackground('transparent', 'widget'),
          widgetURL(url),
        ]}
      >
        <HStack spacing={4}>
          <Image systemName="dumbbell.fill" size={11} />
          {renderText(content.overline, 13, color, 'semibold')}
        </HStack>
        {renderText(content.title, 17, color, 'semibold')}
        {renderText(content.detail, 13, color)}
      </VStack>
    );
  }

  const renderSleeve = (plates: PlateGlyph[]): ReactElement => (
    <ZStack alignment="leading">
      <Capsule modifiers={[foregroundStyle(colors.borderStrong), frame({ width: 28, height: 2.5 })]} />
      <HStack spacing={1} modifiers={[padding({ leading: 5 })]}>
        {plates.slice(0, MAX_PLATE_COUNT).map((plate, index) => (
          <RoundedRectangle
            key={index}
            cornerRadius={1}
            modifiers={[foregroundStyle(plate.color), frame({ width: 3.5, height: 21 * plate.scale })]}
          />
        ))}
      </HStack>
    </ZStack>
  );

  // A tinted home screen keeps only opacity, which would hide a label on an opaque fill.
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const actionColor = isTinted ? colors.textPrimary : colors.onAccent;

  return (
    <HStack
      spacing={12}
      modifiers={[
        frame({ maxWidth: Infinity, alignment: 'leading' }),
        containerBackground(colors.surface, 'widget'),
        widgetURL(url),
      ]}
    >
      <VStack
        alignment="leading"
        spacing={2}
        modifiers={content.lifts.length > 0 ? [frame({ width: 112, alignment: 'leading' })] : []}
      >
        {renderText(content.overline.toUpperCase(), 11, colors.textTertiary, 'semibold')}
        {renderText(content.title, 20, colors.textPrimary, 'semibold')}
        {renderText(content.detail, 12, colors.textSecondary)}
        <Spacer minLength={0} />
        <HStack
          spacing={8}
          modifiers={[
            frame({ width: 112, height: 44 }),
            background(isTinted ? `${colors.accent}38` : colors.accent),
            cornerRadius(12),
          ]}
        >
          <Image systemName="play.fill" size={13} color={actionColor} />
          {renderText(content.actionLabel, 15, actionColor, 'semibold')}
        </HStack>
      </VStack>
      <VStack spacing={10}>
        {content.lifts.map((lift, index) => (
          <HStack key={index} spacing={5}>
            <ZStack modifiers={[frame({ width: 28, height: 21 })]}>
              {lift.plates.length > 0 ? (
                renderSleeve(lift.plates)
              ) : (
                <Image systemName="dumbbell" size={13} color={colors.textTertiary} />
              )}
            </ZStack>
            {renderText(lift.name, 13, colors.textPrimary)}
            <Spacer minLength={0} />
            <HStack alignment="firstTextBaseline" spacing={2} modifiers={[layoutPriority(1)]}>
              {renderText(lift.load, 15, colors.textPrimary, 'semibold')}
              {renderText(lift.unit, 12, colors.textSecondary)}
            </HStack>
          </HStack>
        ))}
      </VStack>
    </HStack>
  );
};
