export * from './text/index';
export { renderHtml } from './render/html';
