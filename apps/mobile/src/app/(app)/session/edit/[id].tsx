export { EditSessionScreen as default } from '../../../../features/session-edit/edit-session-screen';
