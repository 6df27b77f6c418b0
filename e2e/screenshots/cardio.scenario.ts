import { test } from './fixtures';

test('a recorded run', async ({ phone, camera }) => {
  await phone.openDemoAccount();
  await phone.tapControl('Progress', 'tab');
  await phone.tapControl('Records', 'radio');
  await phone.tapControl(/^Outdoor run 5 km/);
  await camera.captureVariants('detail');
  await phone.scrollContent(700);
  await camera.captureState('detail-middle');
  await phone.scrollContent(3000);
  await camera.captureState('detail-end');
  await phone.tapControl('Session options');
  await camera.captureState('options');
  await phone.closeSheet();
  await phone.tapControl('Delete');
  await camera.captureState('delete');
  await phone.closeSheet();
  await phone.tapControl('Edit');
  await camera.captureVariants('edit');
});
