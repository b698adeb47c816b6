import { log } from './log.web';

addEventListener('error', ({ error }) => log.failed('uncaught')(error));
addEventListener('unhandledrejection', ({ reason }) => log.failed('unhandled')(reason));
