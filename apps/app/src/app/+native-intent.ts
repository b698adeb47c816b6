export { redirectSystemPath } from '../capture/system-path';
