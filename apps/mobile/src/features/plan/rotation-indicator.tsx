import { DAY_PRESCRIPTIONS, dayTypeSchema, type DayType } from '@tracker/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';

export function RotationIndicator({ dayType }: { dayType: DayType }): ReactNode {
  const colors = useColors();
  return (
    <Row aria-hidden gap={4} align="flex-end">
      {dayTypeSchema.options.map((option, index) => (
        <Column key={option} gap={2} align="center">
          <View
            style={{
              width: 26,
              height: 10 + 6 * index,
              borderRadius: 4,
              backgroundColor: option === dayType ? colors.accent : colors.border,
            }}
          />
          <Text
            variant="label"
            allowFontScaling={false}
            color={option === dayType ? 'accent' : 'textTertiary'}
          >
            {DAY_PRESCRIPTIONS[option].label.slice(0, 3)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
