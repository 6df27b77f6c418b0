export { EditCardioScreen as default } from '../../../../features/cardio/cardio-edit-screen';
