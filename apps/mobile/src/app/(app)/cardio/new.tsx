export { NewCardioScreen as default } from '../../../features/cardio/new-cardio-screen';
