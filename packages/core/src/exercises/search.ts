import type { Exercise } from './exercise';

/** Returns the exercises whose name or aliases contain every word of `query`. */
export function searchExercises(exercises: readonly Exercise[], query: string): Exercise[] {
  const words = query.toLowerCase().split(/\s+/);
  return exercises.filter(({ name, aliases }) => {
    const text = [name, ...aliases].join(' ').toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
