export { ExerciseFormScreen as default } from '../../features/exercises/form/form-screen';
