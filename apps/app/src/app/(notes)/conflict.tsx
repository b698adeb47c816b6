export { ConflictScreen as default } from '../../conflicts/ConflictScreen';
