// iOS stores widget content in a property list, which cannot hold null, so a missing value is absent.
import type { PlateGlyph, Sport } from '@tracker/core';

export interface ScoreWidgetContent {
  route: string;
  total: string;
  delta: number;
  /** Clockwise. Both are in points, so `maxPoints` is also the length of the arc. */
  arcs: { points: number; maxPoints: number }[];
}

export interface ReadinessWidgetContent {
  route: string;
  score?: number;
  isLow: boolean;
  /** The last seven days, oldest first. */
  days: { initial: string; score?: number }[];
}

export interface PlanWidgetContent {
  route: string;
  overline: string;
  title: string;
  detail: string;
  actionLabel: string;
  lifts: { name: string; load: string; unit: string; plates: PlateGlyph[] }[];
}

export interface WeekWidgetContent {
  route: string;
  activeMinutes: number;
  goalMinutes: number;
  days: {
    initial: string;
    dayOfMonth: string;
    isToday: boolean;
    isPlanned: boolean;
    activity?: Sport | 'strength';
  }[];
}

export interface WidgetContent {
  score: ScoreWidgetContent;
  readiness: ReadinessWidgetContent;
  plan: PlanWidgetContent;
  week: WeekWidgetContent;
}

export interface WidgetEntry {
  startsAt: number;
  /** Without content, the widgets ask the user to open the app. */
  content?: WidgetContent;
}

export interface Widgets {
  isSupported: boolean;
  /** Replaces what all widgets show. The system moves through `entries` without running the app. */
  updateTimeline(entries: readonly WidgetEntry[]): void;
}
