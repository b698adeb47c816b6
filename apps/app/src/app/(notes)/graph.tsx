export { GraphScreen as default } from '../../graph/GraphScreen';
