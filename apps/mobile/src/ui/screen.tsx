import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { goBack } from './go-back';
import { Column, Row } from './layout';
import { Text } from './text';
import { SCREEN_MARGIN, TOUCH_TARGET, type Spacing } from './theme/metrics';
import { createStyles } from './theme/theme';

/** True above the tab bar, which already clears the home indicator. */
export const IsInTabsContext = createContext(false);

/** Returns the padding that keeps content clear of the bottom edge. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return use(IsInTabsContext) ? 12 : Math.max(bottom + 8, SCREEN_MARGIN);
}

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content scrolls by itself; it then gets no padding. */
  isScrollable?: boolean;
  gap?: Spacing;
  children: ReactNode;
}

/** Owns the safe areas, margins, scrolling and keyboard avoidance of a screen. */
export function Screen({ header, footer, isScrollable = true, gap = 16, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + 40}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[
            styles.content,
            { gap, paddingBottom: footer ? SCREEN_MARGIN : bottomPadding },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Column fill>{children}</Column>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomPadding - 12 }}>
          <Column
            gap={8}
            style={[styles.footer, { paddingBottom: bottomPadding }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </View>
  );
}

interface ScreenHeaderProps {
  title?: string;
  backIcon?: LucideIcon;
  backLabel?: string;
  onBack?: () => void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  backIcon = ChevronLeft,
  backLabel = 'Back',
  onBack = goBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={8} style={styles.header}>
      <Row style={styles.headerSide}>
        <IconButton icon={backIcon} iconSize={24} label={backLabel} onPress={onBack} />
      </Row>
      {title !== undefined && (
        <Text role="heading" variant="headline" numberOfLines={1} style={styles.headerTitle}>
          {title}
        </Text>
      )}
      <Row justify="flex-end" gap={4} style={styles.headerSide}>
        {children}
      </Row>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  detail?: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** The large header of a tab. */
export function TabHeader({ title, detail, children }: TabHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Row justify="space-between" wrap style={styles.tabHeader}>
      <Row gap={8} align="baseline">
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {detail}
          </Text>
        )}
      </Row>
      <Row gap={2} style={styles.tabActions}>
        {children}
      </Row>
    </Row>
  );
}

/** The large title and explanation at the top of a screen's content. */
export function ScreenTitle({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      {children !== undefined && <Text color="textSecondary">{children}</Text>}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, backgroundColor: colors.background },
  header: { minHeight: 52, paddingLeft: 6, paddingRight: 12 },
  headerSide: { flexGrow: 1, flexBasis: 0, minWidth: TOUCH_TARGET },
  headerTitle: { flexShrink: 1, maxWidth: '60%' },
  tabHeader: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  tabActions: { minHeight: TOUCH_TARGET },
}));
