export { NewScreen as default } from '../../capture/NewScreen';
