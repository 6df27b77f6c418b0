import { CSV_FORMAT_LABELS } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListCard, ListRow, Section } from '../../ui/list';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';

const SOURCE_APPS = ['strong', 'hevy', 'fitbod', 'fitnotes'] as const;
type SourceApp = (typeof SOURCE_APPS)[number];

const APP_OPTIONS = SOURCE_APPS.map((value) => ({ value, label: CSV_FORMAT_LABELS[value] }));

const EXPORT_STEPS: Record<SourceApp, string[]> = {
  strong: ['In Strong, open Profile, then Settings', 'Tap Export Data or Export Workouts'],
  hevy: ['In Hevy, open Profile, then Settings', 'Tap Export & Import Data, then export your workouts'],
  fitbod: ['In Fitbod, open Log, then Settings', 'Tap Export Workout Data'],
  fitnotes: ['In FitNotes, open the menu, then Settings', 'Tap Spreadsheet Export, then Workout Data'],
};

export function ExportGuide(): ReactNode {
  const styles = useStyles();
  const [app, setApp] = useState<SourceApp>('strong');
  const steps = [...EXPORT_STEPS[app], 'Save the file, then choose it below'];
  return (
    <Section title="Get your file from">
      <SegmentedControl label="App" options={APP_OPTIONS} value={app} onChange={setApp} />
      <ListCard>
        {steps.map((step, index) => (
          <ListRow
            key={step}
            title={step}
            leading={
              <View style={styles.stepNumber}>
                <Text variant="footnoteStrong" color="accent">
                  {index + 1}
                </Text>
              </View>
            }
          />
        ))}
      </ListCard>
      <Text variant="footnote" color="textTertiary">
        A CSV export from Strength Tracker works too. Nothing is saved until you’ve seen a preview, and a
        newer export adds only what’s new.
      </Text>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSubtle,
  },
}));
