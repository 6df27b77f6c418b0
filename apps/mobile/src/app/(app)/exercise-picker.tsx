export { PickerScreen as default } from '../../features/exercises/picker-screen';
