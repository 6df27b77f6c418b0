import { tapControl } from './user-actions';

/** Starts a recording from the tab bar, with the labels that the Start sheet shows. */
export async function startRecording(sport: string, venue: string) {
  await tapControl('Start a session');
  await tapControl('Cardio', 'radio');
  await tapControl(sport, 'radio');
  await tapControl(venue, 'radio');
  await tapControl(new RegExp(`^Start .* ${sport.toLowerCase()}$`));
}
