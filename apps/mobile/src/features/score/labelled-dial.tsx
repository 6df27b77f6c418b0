import {
  COMPONENT_LABELS,
  MAX_SCORE,
  SCORE_COMPONENTS,
  type ScoreChange,
  type ScoreComponent,
} from '@tracker/core';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/services-context';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { describeDelta, getDeltaColor, getDeltaIcon, hasRisen } from './score-delta';
import { DIAL_MAX_FONT_SCALE, DialCaption, ScoreDial, ScoreTotal } from './score-dial';

const DIAL_SIZE = 176;
const FRAME = { width: 320, height: 192 };
const LABEL_SIZE = { width: 76, height: 48 };
/** The centre of each label, relative to the centre of the dial. */
const LABEL_OFFSETS: Record<ScoreComponent, { x: number; y: number }> = {
  activity: { x: 110, y: -66 },
  aerobic: { x: 120, y: 48 },
  strength: { x: -104, y: 72 },
  recovery: { x: -126, y: -2 },
  wellness: { x: -106, y: -72 },
};

function ArcLabel({ component, change }: { component: ScoreComponent; change: ScoreChange }): ReactNode {
  const color = hasRisen(change, component) ? 'accent' : 'textSecondary';
  const position = {
    left: (FRAME.width - LABEL_SIZE.width) / 2 + LABEL_OFFSETS[component].x,
    top: (FRAME.height - LABEL_SIZE.height) / 2 + LABEL_OFFSETS[component].y,
  };
  return (
    <View accessible style={[styles.label, position]}>
      <Text variant="tableValue" color={color} maxFontSizeMultiplier={DIAL_MAX_FONT_SCALE}>
        {change.current.values[component] ?? '—'}
      </Text>
      <Text variant="caption" color={color} maxFontSizeMultiplier={DIAL_MAX_FONT_SCALE}>
        {COMPONENT_LABELS[component]}
      </Text>
    </View>
  );
}

/** Counts from the previous score to the current one, with each value beside its arc. */
export function LabelledDial({ change }: { change: ScoreChange }): ReactNode {
  const { haptics } = useServices();
  const { previous, current, delta } = change;
  useEffect(() => {
    if (delta !== 0) haptics.playEffect('light');
  }, [haptics, delta]);

  return (
    <View style={styles.frame}>
      <ScoreDial size={DIAL_SIZE} values={current.values} initialValues={previous.values}>
        <DialCaption>{delta === null ? 'First score' : 'Score'}</DialCaption>
        <ScoreTotal variant="display3" total={current.total} initialTotal={previous.total} />
        {delta ? (
          <Row accessible aria-label={describeDelta(delta)} gap={2}>
            <Icon icon={getDeltaIcon(delta)} size={16} strokeWidth={2.5} color={getDeltaColor(delta)} />
            <Text
              variant="tableValue"
              color={getDeltaColor(delta)}
              maxFontSizeMultiplier={DIAL_MAX_FONT_SCALE}
            >
              {Math.abs(delta)}
            </Text>
          </Row>
        ) : (
          <DialCaption>{`of ${MAX_SCORE}`}</DialCaption>
        )}
      </ScoreDial>
      {SCORE_COMPONENTS.map((component) => (
        <ArcLabel key={component} component={component} change={change} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...FRAME, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  label: { ...LABEL_SIZE, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
