export { LoggerScreen as default } from '../../features/logger/logger-screen';
