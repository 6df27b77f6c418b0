export { EditCardioScreen as default } from '../../../../features/cardio/edit-cardio-screen';
