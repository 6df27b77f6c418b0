export { PlatesScreen as default } from '../../../features/settings/plates-screen';
