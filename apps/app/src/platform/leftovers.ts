import { log } from './log';
import { removeAllScratch } from './scratch';

// What is there as the app starts was left by a run that the system ended.
removeAllScratch().catch(log.failed('removing scratch data'));
