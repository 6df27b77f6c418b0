export { requireDatabaseServer as setup } from '../dev/databases';
