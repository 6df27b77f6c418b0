import type { Muscle } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Body, { type ExtendedBodyPart, type Slug } from 'react-native-body-highlighter';
import { interpolateColor } from 'react-native-reanimated';
import { useProfile } from '../../data/hooks';
import { useColors } from '../../ui/theme/theme';

/** At scale 1 a figure is 200 × 400 points. */
const FIGURE_SCALE = 0.6;
/** The share of the accent colour that the lowest intensity above 0 gets, so that it stays visible. */
const MIN_ACCENT_FRACTION = 0.2;

/** Lists every region, because the library ignores `defaultFill` and paints an omitted one dark grey. */
const REGION_MUSCLES: [Slug, Muscle[]][] = [
  ['chest', ['chest']],
  ['deltoids', ['shoulders']],
  ['triceps', ['triceps']],
  ['biceps', ['biceps']],
  ['forearm', ['forearms']],
  ['upper-back', ['lats', 'upperBack']],
  ['trapezius', ['traps']],
  ['lower-back', ['lowerBack']],
  ['abs', ['abs']],
  ['obliques', ['obliques']],
  ['gluteal', ['glutes', 'abductors']],
  ['quadriceps', ['quads']],
  ['hamstring', ['hamstrings']],
  ['adductors', ['adductors']],
  ['calves', ['calves']],
  ['neck', ['neck']],
  ['tibialis', []],
  ['knees', []],
  ['ankles', []],
  ['feet', []],
  ['hands', []],
  ['head', []],
  ['hair', []],
];

interface BodyMapProps {
  /** From 0 to 1; an absent muscle is 0. */
  intensities: Partial<Record<Muscle, number>>;
  /** The summary for screen readers. */
  label: string;
}

/** The front and back of a body, 240 points high, with each muscle tinted by its intensity. */
export function BodyMap({ intensities, label }: BodyMapProps): ReactNode {
  const colors = useColors();
  const gender = useProfile().sex === 'female' ? 'female' : 'male';
  const regions = REGION_MUSCLES.map(([slug, muscles]): ExtendedBodyPart => {
    const intensity = Math.max(0, ...muscles.map((muscle) => intensities[muscle] ?? 0));
    const fraction = intensity > 0 ? MIN_ACCENT_FRACTION + (1 - MIN_ACCENT_FRACTION) * intensity : 0;
    return {
      slug,
      color: interpolateColor(fraction, [0, 1], [colors.border, colors.accent], 'RGB', { gamma: 1 }),
    };
  });
  return (
    <View accessible role="img" aria-label={label}>
      <View aria-hidden style={styles.figures}>
        <Body data={regions} gender={gender} side="front" scale={FIGURE_SCALE} border="none" />
        <Body data={regions} gender={gender} side="back" scale={FIGURE_SCALE} border="none" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'center', gap: 16, pointerEvents: 'none' },
});
