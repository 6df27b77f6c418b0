import { COMPONENT_LABELS, MAX_SCORE, type ScoreChange } from '@tracker/core';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/services-context';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DIAL_ARCS, type DialArc } from './dial-geometry';
import { describeDelta, getDeltaColor, getDeltaIcon, hasRisen } from './score-delta';
import { DIAL_MAX_FONT_SCALE, DialCaption, ScoreDial, ScoreTotal } from './score-dial';

const DIAL_SIZE = 176;
const FRAME = { width: 320, height: 192 };
const LABEL_SIZE = { width: 76, height: 48 };
/** The radii of the ellipse through the centres of the labels. */
const LABEL_RADII = { x: 138, y: 90 };

function ArcLabel({ arc, change }: { arc: DialArc; change: ScoreChange }): ReactNode {
  const angle = arc.startAngle + arc.sweepAngle / 2;
  const color = hasRisen(change, arc.component) ? 'accent' : 'textSecondary';
  // The square root moves the labels near the top and bottom sideways, clear of the ring.
  const horizontalFraction = Math.sign(Math.sin(angle)) * Math.sqrt(Math.abs(Math.sin(angle)));
  const position = {
    left: (FRAME.width - LABEL_SIZE.width) / 2 + LABEL_RADII.x * horizontalFraction,
    top: (FRAME.height - LABEL_SIZE.height) / 2 - LABEL_RADII.y * Math.cos(angle),
  };
  return (
    <View accessible style={[styles.label, position]}>
      <Text variant="tableValue" color={color} maxFontSizeMultiplier={DIAL_MAX_FONT_SCALE}>
        {change.current.values[arc.component] ?? '—'}
      </Text>
      <Text variant="caption" color={color} maxFontSizeMultiplier={DIAL_MAX_FONT_SCALE}>
        {COMPONENT_LABELS[arc.component]}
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
      {DIAL_ARCS.map((arc) => (
        <ArcLabel key={arc.component} arc={arc} change={change} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...FRAME, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  label: { ...LABEL_SIZE, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
