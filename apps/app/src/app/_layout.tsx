export { Root as default } from '../shell/Root';
export { Crashed as ErrorBoundary } from '../shell/Crashed';
