import { tapControl } from './user-actions';

export async function openRecords() {
  await tapControl('Progress', 'tab');
  await tapControl('Records', 'radio');
}
