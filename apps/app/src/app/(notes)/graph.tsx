export { GraphScreen as default } from '../../links/GraphScreen';
