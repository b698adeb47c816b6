// One chunk for both: what two chunks share, Metro loads at start-up.
export { AccountScreen } from '../account/AccountScreen';
export { AdminScreen } from './AdminScreen';
