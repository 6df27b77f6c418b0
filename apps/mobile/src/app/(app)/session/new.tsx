export { NewSessionScreen as default } from '../../../features/session-edit/new-session-screen';
