import type { MapRoute } from '@tracker/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../platform/services-context';
import { IconButton } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Column, Row } from '../../ui/layout';
import { MapFade } from '../../ui/route/map-fade';
import { useBottomPadding } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADII, SCREEN_MARGIN } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';

const HEADER_HEIGHT = 52;
const MAP_HEIGHT = 280;
/** The distance from the top of the content to the bottom of its title. */
const TITLE_HEIGHT = 36;

interface RouteScreenProps {
  title: string;
  /** A route without coordinates shows no map. */
  route: MapRoute;
  /** Icon buttons at the trailing edge of the header. */
  actions: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that starts with a full-width map. Its header turns solid when the content's title scrolls under it. */
export function RouteScreen({ title, route, actions, footer, children }: RouteScreenProps): ReactNode {
  const styles = useStyles();
  const { RouteMap } = useServices().maps;
  const { top } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasMap = route.coordinates.length > 1;
  const isFloating = hasMap && !isScrolled;
  const solidHeaderOffset = hasMap ? MAP_HEIGHT - HEADER_HEIGHT : TITLE_HEIGHT;
  return (
    <View style={styles.screen}>
      <Row
        gap={8}
        style={[
          styles.header,
          { paddingTop: top, minHeight: top + HEADER_HEIGHT },
          !isFloating && styles.solidHeader,
          isScrolled && styles.dividedHeader,
        ]}
      >
        <IconButton icon={ChevronLeft} iconSize={24} label="Back" background="background" onPress={goBack} />
        <Text variant="headline" numberOfLines={1} fill>
          {isScrolled && title}
        </Text>
        <Row style={styles.actions}>{actions}</Row>
      </Row>
      <ScrollView
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > solidHeaderOffset)}
        contentContainerStyle={{
          paddingTop: hasMap ? 0 : top + HEADER_HEIGHT,
          paddingBottom: footer ? SCREEN_MARGIN : bottomPadding,
        }}
      >
        {hasMap && (
          <View
            accessible
            role="img"
            aria-label="Map of the route"
            style={[styles.map, { height: top + MAP_HEIGHT }]}
          >
            <RouteMap route={route} insets={{ top: top + HEADER_HEIGHT, right: 32, bottom: 24, left: 32 }} />
            <MapFade height={top + 16} />
          </View>
        )}
        <Column gap={20} style={styles.content}>
          {children}
        </Column>
      </ScrollView>
      {Boolean(footer) && <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, paddingHorizontal: 10 },
  actions: { borderRadius: RADII.pill, backgroundColor: colors.background },
  solidHeader: { backgroundColor: colors.background },
  dividedHeader: { borderBottomWidth: 1, borderColor: colors.border },
  map: { marginBottom: 16, overflow: 'hidden' },
  content: { paddingHorizontal: SCREEN_MARGIN },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
}));
