export { ConnectScreen as default } from '../account/ConnectScreen';
