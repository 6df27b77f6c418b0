export { NewCardioScreen as default } from '../../../features/cardio/cardio-edit-screen';
