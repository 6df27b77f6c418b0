export { ExerciseDetailScreen as default } from '../../../features/exercises/detail/detail-screen';
