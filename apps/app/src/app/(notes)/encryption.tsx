export { EncryptionScreen as default } from '../../encryption/EncryptionScreen';
