import { clamp, getBarTotal, getPairCount, type LoadedBar } from '@tracker/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Badge } from '../../../ui/badge';
import { TextButton } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Barbell } from '../../../ui/plates/barbell';
import { VIEW_HEIGHT } from '../../../ui/plates/barbell-geometry';
import { sortHeaviestFirst } from '../../../ui/plates/plate-styles';
import { SegmentedControl } from '../../../ui/segmented-control';
import { useSafeHeight } from '../../../ui/screen-height';
import { Text } from '../../../ui/text';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useIsLargeText } from '../../../ui/theme/typography';
import { PlateButton } from './plate-button';
import { LargeInput } from './set-input';
import { useBarBuilder } from './use-bar-builder';
import type { WeightEditorProps } from './weight-editor';

/** The height of the sheet without the drawing, which takes what is left. */
const CONTROLS_HEIGHT = 532;
const MIN_DRAWING_HEIGHT = 64;

function describeLoading({ bar, plates }: LoadedBar): string {
  return plates.length === 0
    ? `${bar} bar, no plates`
    : `${bar} bar + 2 × (${sortHeaviestFirst(plates).join(' + ')})`;
}

export function BarBuilder({ draft, context, hint }: WeightEditorProps): ReactNode {
  const { unit, inventory } = context;
  const { loadedBar, isExact, refusedPlate, tryAddPlate, startFromBar, undoChange } = useBarBuilder(
    draft,
    context,
  );
  // The bar and the plates are hidden while typing, so that the reps and the log button fit above the keyboard.
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const maxDrawingHeight = useIsLargeText() ? MIN_DRAWING_HEIGHT : VIEW_HEIGHT;
  const drawingHeight = clamp(useSafeHeight() - CONTROLS_HEIGHT, MIN_DRAWING_HEIGHT, maxDrawingHeight);
  const bars = sortHeaviestFirst([...new Set([...inventory.bars, loadedBar.bar])]);

  function getWarning(): string | null {
    if (refusedPlate === null)
      return isExact ? null : `The closest your plates make is ${getBarTotal(loadedBar)} ${unit}`;
    const plates = `${refusedPlate} ${unit} plates`;
    return getPairCount(inventory, refusedPlate) === 0
      ? `No ${plates} in your inventory`
      : `You have no ${plates} left`;
  }

  const warning = getWarning();
  return (
    <Column style={{ marginTop: -8, paddingBottom: 8 }}>
      <LargeInput
        label={`Weight in ${unit}`}
        field={draft.weightField}
        unit={unit}
        variant={drawingHeight > MIN_DRAWING_HEIGHT ? 'display1' : 'display2'}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        {describeLoading(loadedBar)}
      </Text>
      {!isKeyboardOpen && (
        <Barbell
          plates={loadedBar.plates}
          unit={unit}
          style={{ height: drawingHeight, marginHorizontal: -SCREEN_MARGIN }}
        />
      )}
      <Column aria-live="polite" align="center" style={{ minHeight: 36, paddingBottom: 8 }}>
        {warning === null ? hint : <Badge icon={CircleAlert} tone="warning" label={warning} />}
      </Column>
      {!isKeyboardOpen && (
        <>
          <SegmentedControl
            label="Bar"
            options={bars.map((bar) => ({ value: bar, label: `${bar} ${unit} bar` }))}
            value={loadedBar.bar}
            onChange={startFromBar}
          />
          <Row gap={12}>
            <Text variant="footnote" color="textSecondary" fill>
              Tap to add one to each side
            </Text>
            <TextButton label="Undo" icon={Undo2} size="small" color="textPrimary" onPress={undoChange} />
            <TextButton
              label="Clear"
              size="small"
              color="textPrimary"
              onPress={() => startFromBar(loadedBar.bar)}
            />
          </Row>
          <Row justify="center" wrap>
            {inventory.plates.map(({ weight, pairCount }) => (
              <PlateButton
                key={weight}
                weight={weight}
                unit={unit}
                isInInventory={pairCount > 0}
                loadedCount={loadedBar.plates.filter((plate) => plate === weight).length}
                onAdd={() => tryAddPlate(weight)}
              />
            ))}
          </Row>
        </>
      )}
    </Column>
  );
}
