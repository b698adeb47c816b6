export { LicencesScreen as default } from '../../licences/LicencesScreen';
