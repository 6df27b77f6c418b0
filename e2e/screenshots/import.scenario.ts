import { buildStrongCsv, generateHevyCsv } from '../../packages/core/test/csv-builders';
import { test } from './fixtures';

const FIVE_YEAR_SET_COUNT = 20_000;

test('five years of workouts', async ({ phone, camera }) => {
  await phone.createAccount();
  await phone.tapControl(/^Import your history/);
  await camera.captureVariants('intro');
  await phone.chooseCsvFile('Choose CSV file', 'name,price\nOats,2');
  await phone.getText('We can’t import this file').waitFor();
  await camera.captureState('error');
  await phone.chooseCsvFile('Choose another file', generateHevyCsv(FIVE_YEAR_SET_COUNT));
  await phone.getText('Ready to import').waitFor();
  await camera.captureVariants('preview');
  await phone.tapControl(/^Import [\d,]+ workouts/);
  await camera.captureState('progress');
  await phone.getText('Your history is in').waitFor();
  await camera.captureVariants('result');
  await phone.tapControl(/^Undo import/);
  await camera.captureState('undo');
  await phone.closeSheet();
  await phone.tapControl('See your records');
  await camera.captureState('five-years-records');
  await phone.tapControl(/\d × \d.*kg$/);
  await phone.tapControl('All', 'radio');
  await camera.captureState('five-years-exercise');
  await phone.tapControl('Back');
  await phone.tapControl('History', 'tab');
  await camera.captureState('five-years-history');
});

test('a file without units and with an invalid row', async ({ phone, camera }) => {
  await phone.createAccount();
  await phone.tapControl(/^Import your history/);
  await phone.chooseCsvFile('Choose CSV file', buildStrongCsv([{}, { 'Set Order': 2, Weight: 'heavy' }]));
  await phone.getText('Which units did you use?').waitFor();
  await camera.captureVariants('units');
  await phone.tapControl('Continue');
  await phone.tapControl(/^1 row skipped/);
  await camera.captureState('skipped-rows');
});

test('an exercise that is matched by hand', async ({ phone, camera }) => {
  await phone.createAccount();
  await phone.tapControl(/^Import your history/);
  await phone.chooseCsvFile('Choose CSV file', buildStrongCsv([{ 'Exercise Name': 'Kniebeuge' }]));
  await phone.tapControl('Continue');
  await phone.tapControl(/^Kniebeuge/);
  await phone.fillField('Search exercises', 'Back squat');
  await phone.tapControl('Back squat', 'checkbox');
  await phone.tapControl(/^Kniebeuge/);
  await camera.captureState('match-menu');
});
