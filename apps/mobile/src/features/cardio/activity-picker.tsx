import { getVenueLabel, SPORT_LABELS, sportSchema, type CardioActivity, type Sport } from '@tracker/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/list';
import { Pressable } from '../../ui/pressable';
import { SegmentedControl } from '../../ui/segmented-control';
import { useSelectionFeedback } from '../../ui/selection-feedback';
import { SPORT_ICONS } from '../../ui/sport-icons';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/typography';

type Activity = Pick<CardioActivity, 'sport' | 'indoor'>;

interface ActivityPickerProps extends Activity {
  onChange: (changes: Partial<Activity>) => void;
}

export function ActivityPicker({ sport, indoor, onChange }: ActivityPickerProps): ReactNode {
  const isLargeText = useIsLargeText();
  const playFeedback = useSelectionFeedback();

  function selectSport(nextSport: Sport): void {
    playFeedback();
    onChange({ sport: nextSport });
  }

  return (
    <Column gap={16}>
      <Section title="Activity">
        <Row role="radiogroup" aria-label="Activity" justify="space-between" wrap>
          {sportSchema.options.map((option) => {
            const isSelected = option === sport;
            return (
              <Pressable
                key={option}
                role="radio"
                aria-label={SPORT_LABELS[option]}
                aria-checked={isSelected}
                onPress={() => selectSport(option)}
                style={[styles.sport, isLargeText && styles.largeSport]}
              >
                <IconCircle
                  icon={SPORT_ICONS[option]}
                  size={52}
                  color={isSelected ? 'background' : 'textPrimary'}
                  background={isSelected ? 'textPrimary' : 'surfaceRaised'}
                />
                <Text
                  variant={isSelected ? 'footnoteStrong' : 'footnote'}
                  color={isSelected ? 'textPrimary' : 'textSecondary'}
                >
                  {SPORT_LABELS[option]}
                </Text>
              </Pressable>
            );
          })}
        </Row>
      </Section>
      <SegmentedControl<boolean>
        label="Where"
        options={[
          { value: false, label: getVenueLabel({ sport, indoor: false }), icon: MapPin },
          { value: true, label: getVenueLabel({ sport, indoor: true }), icon: Warehouse },
        ]}
        value={indoor}
        onChange={(isIndoor) => onChange({ indoor: isIndoor })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  sport: { alignItems: 'center', gap: 4 },
  largeSport: { width: '33%', paddingBottom: 8 },
});
