export { DetailScreen as default } from '../../../features/session/detail-screen';
