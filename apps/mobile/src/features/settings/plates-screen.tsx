import {
  getHeaviestLoad,
  getPairCount,
  getSmallestStep,
  MAX_BAR_COUNT,
  MAX_PLATE_PAIRS,
  MAX_PLATE_SIZES,
  addBar,
  removeBar,
  removePlateSize,
  setPairCount,
  type Inventory,
  type WeightUnit,
} from '@tracker/core';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useDocumentStore, useProfile, useSettings } from '../../data/hooks';
import { IconButton, TextButton } from '../../ui/button';
import { Column, DividedList, Divider, Row } from '../../ui/layout';
import { ListRow, Section } from '../../ui/list';
import { MetricTile } from '../../ui/metric';
import { PlateDisc } from '../../ui/plates/plate-disc';
import { Screen, ScreenHeader } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { attemptSave } from '../../ui/toast';
import { AddWeightSheet } from './add-weight-sheet';

interface InventorySectionProps {
  inventory: Inventory;
  unit: WeightUnit;
  onChange: (inventory: Inventory) => void;
}

function BarsSection({ inventory, unit, onChange }: InventorySectionProps): ReactNode {
  const { bars, defaultBar } = inventory;
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section title="Default bar">
      <Column>
        <SegmentedControl
          label="Default bar"
          options={bars.map((bar) => ({ value: bar, label: `${bar} ${unit}` }))}
          value={defaultBar}
          onChange={(bar) => onChange({ ...inventory, defaultBar: bar })}
        />
        <Row justify="space-between" wrap>
          <TextButton
            label="Add a bar"
            icon={Plus}
            size="small"
            isDisabled={bars.length >= MAX_BAR_COUNT}
            onPress={() => setIsAdding(true)}
          />
          {bars.length > 1 && (
            <TextButton
              label={`Remove ${defaultBar} ${unit} bar`}
              size="small"
              color="textSecondary"
              onPress={() => onChange(removeBar(inventory, defaultBar))}
            />
          )}
        </Row>
      </Column>
      {isAdding && (
        <AddWeightSheet
          noun="bar"
          unit={unit}
          onAdd={(weight) => onChange(addBar(inventory, weight))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

function PlatesSection({ inventory, unit, onChange }: InventorySectionProps): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section title="Plates" detail="Pairs you have">
      <DividedList>
        {inventory.plates.map(({ weight, pairCount }) => (
          <ListRow
            key={weight}
            leading={
              <Column align="center" justify="center" style={{ width: 54, height: 58 }}>
                <PlateDisc weight={weight} unit={unit} />
              </Column>
            }
            title={`${weight} ${unit}`}
            trailing={
              <Row gap={4}>
                {pairCount === 0 && (
                  <IconButton
                    icon={Trash}
                    iconSize={18}
                    color="textSecondary"
                    label={`Remove ${weight} ${unit} plates`}
                    onPress={() => onChange(removePlateSize(inventory, weight))}
                  />
                )}
                <Stepper
                  label={`${weight} ${unit} pairs`}
                  canDecrease={pairCount > 0}
                  canIncrease={pairCount < MAX_PLATE_PAIRS}
                  onStep={(direction) => onChange(setPairCount(inventory, weight, pairCount + direction))}
                >
                  <Text variant="title3">{pairCount}</Text>
                </Stepper>
              </Row>
            }
          />
        ))}
      </DividedList>
      <Row>
        <TextButton
          label="Add a plate size"
          icon={Plus}
          size="small"
          isDisabled={inventory.plates.length >= MAX_PLATE_SIZES}
          onPress={() => setIsAdding(true)}
        />
      </Row>
      {isAdding && (
        <AddWeightSheet
          noun="plate"
          unit={unit}
          onAdd={(weight) =>
            onChange(setPairCount(inventory, weight, Math.max(1, getPairCount(inventory, weight))))
          }
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

export function PlatesScreen(): ReactNode {
  const documents = useDocumentStore();
  const settings = useSettings();
  const { unit } = useProfile();
  const inventory = settings.inventories[unit];

  function saveInventory(nextInventory: Inventory): void {
    attemptSave(() =>
      documents.saveBody('settings', {
        ...settings,
        inventories: { ...settings.inventories, [unit]: nextInventory },
      }),
    );
  }

  return (
    <Screen header={<ScreenHeader title="Bars and plates" />} gap={12}>
      <Row gap={16} style={{ paddingBottom: 8 }}>
        <Column fill>
          <MetricTile
            label="Heaviest load"
            variant="display4"
            value={String(getHeaviestLoad(inventory))}
            unit={unit}
          />
        </Column>
        <Divider isVertical />
        <Column fill>
          <MetricTile
            label="Smallest step"
            variant="display4"
            value={String(getSmallestStep(inventory) ?? '—')}
            unit={unit}
          />
        </Column>
      </Row>
      <BarsSection inventory={inventory} unit={unit} onChange={saveInventory} />
      <PlatesSection inventory={inventory} unit={unit} onChange={saveInventory} />
    </Screen>
  );
}
