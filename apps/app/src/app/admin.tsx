export { AdminScreen as default } from '../admin/on-demand';
