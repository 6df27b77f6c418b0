import { useEffect, useState, type CSSProperties, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { DARK_COLORS } from '../../src/ui/theme/colors';
import type { FakeServices } from '../fakes/services';
import { listDevToggles } from './toggles';

const MENU_WIDTH = 232;
const MENU_MARGIN = 16;
const SHORTCUT_KEY = 'F2';
/** The app changes the fakes too, for example through "Open Settings". */
const REFRESH_INTERVAL_MS = 500;

function ToggleList({ fakes }: { fakes: FakeServices }): ReactNode {
  const [toggles, setToggles] = useState(() => listDevToggles(fakes));
  useEffect(() => {
    const interval = setInterval(() => setToggles(listDevToggles(fakes)), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [fakes]);
  return toggles.map(({ label, isOn, setOn }) => (
    <label key={label} style={styles.toggle}>
      <input
        type="checkbox"
        checked={isOn}
        onChange={() => {
          setOn(!isOn);
          setToggles(listDevToggles(fakes));
        }}
      />
      {label}
    </label>
  ));
}

/** Controls the fakes. It starts open only where it fits beside a centred phone of `phoneWidth`. */
export function DevMenu({ fakes, phoneWidth }: { fakes: FakeServices; phoneWidth: number }): ReactNode {
  const fitsBesidePhone = (useWindowDimensions().width - phoneWidth) / 2 >= MENU_WIDTH + 2 * MENU_MARGIN;
  const [isOpenOverride, setIsOpenOverride] = useState<boolean | null>(null);
  const isOpen = isOpenOverride ?? fitsBesidePhone;
  useEffect(() => {
    function handleKeyDown({ key }: KeyboardEvent): void {
      if (key === SHORTCUT_KEY) setIsOpenOverride(!isOpen);
    }
    // Text inputs stop the event from bubbling.
    addEventListener('keydown', handleKeyDown, { capture: true });
    return () => removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [isOpen]);
  if (!isOpen) return null;
  return (
    <aside aria-label="Dev menu" style={styles.menu}>
      <header style={styles.header}>
        <strong>Dev menu</strong>
        <span style={styles.hint}>{SHORTCUT_KEY} to hide or show</span>
      </header>
      <ToggleList fakes={fakes} />
    </aside>
  );
}

const styles = {
  menu: {
    position: 'fixed',
    top: MENU_MARGIN,
    right: MENU_MARGIN,
    width: MENU_WIDTH,
    maxHeight: `calc(100% - ${2 * MENU_MARGIN}px)`,
    overflowY: 'auto',
    boxSizing: 'border-box',
    padding: 16,
    borderRadius: 12,
    border: `1px solid ${DARK_COLORS.border}`,
    font: '13px system-ui, sans-serif',
    colorScheme: 'dark',
    color: DARK_COLORS.textPrimary,
    background: DARK_COLORS.surface,
    accentColor: DARK_COLORS.accent,
  },
  header: { display: 'flex', justifyContent: 'space-between', alignItems: 'baseline', marginBottom: 8 },
  hint: { fontSize: 11, color: DARK_COLORS.textTertiary },
  toggle: { display: 'flex', alignItems: 'center', gap: 6, minHeight: 28, cursor: 'pointer' },
} satisfies Record<string, CSSProperties>;
