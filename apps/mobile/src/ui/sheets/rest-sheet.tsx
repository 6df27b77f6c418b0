import { clamp, formatDuration, MAX_REST_SEC, REST_STEP_SEC } from '@tracker/core';
import type { ReactNode } from 'react';
import { Button } from '../button';
import { Row } from '../layout';
import { SegmentedControl } from '../segmented-control';
import { Stepper } from '../stepper';
import { Text } from '../text';
import { Sheet, type SheetProps } from './sheet';

const PRESETS = [60, 90, 120, 150, 180].map((value) => ({ value, label: formatDuration(value) }));

interface RestSheetProps extends Omit<SheetProps, 'children'> {
  restSec: number;
  onChange: (restSec: number) => void;
}

export function formatRest(restSec: number): string {
  return restSec === 0 ? 'Off' : formatDuration(restSec);
}

export function RestSheet({ restSec, onChange, ...sheetProps }: RestSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Row>
        <Stepper
          label="rest"
          caption="Between sets"
          canDecrease={restSec > 0}
          canIncrease={restSec < MAX_REST_SEC}
          onStep={(direction) => onChange(clamp(restSec + direction * REST_STEP_SEC, 0, MAX_REST_SEC))}
        >
          <Text variant="title1">{formatRest(restSec)}</Text>
        </Stepper>
      </Row>
      <SegmentedControl label="Common rest times" options={PRESETS} value={restSec} onChange={onChange} />
      <Button label="Done" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
