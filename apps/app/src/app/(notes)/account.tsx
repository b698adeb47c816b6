export { AccountScreen as default } from '../../admin/on-demand';
