import { joinQuantity, RECORD_SCOPE_LABELS, type BrokenRecord, type WeightUnit } from '@tracker/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { useEntrance } from '../../ui/motion';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { describeRecord } from '../records/describe-record';

export function RecordLine({ record, unit }: { record: BrokenRecord; unit: WeightUnit }): ReactNode {
  const entrance = useEntrance(ZoomIn.duration(320));
  const description = describeRecord(record, unit);
  return (
    <Row
      aria-live="polite"
      justify="space-between"
      gap={4}
      wrap
      style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 }}
    >
      <Animated.View entering={entrance}>
        <Badge icon={Trophy} tone="recordFill" label={RECORD_SCOPE_LABELS[record.scope]} />
      </Animated.View>
      <Text variant="footnote" color="record">
        {description.name}{' '}
        <Text variant="footnoteStrong" color="record">
          {joinQuantity(description)}
        </Text>{' '}
        · +{description.gain}
      </Text>
    </Row>
  );
}
