export { DailyScreen as default } from '../../daily/DailyScreen';
