export { CheckScreen as default } from '../../diagnostics/CheckScreen';
