export * from './contract';
export { createDrawing } from './drawing/drawing';
export { createEditor } from './editor';
export { createGraph } from './graph/graph';
export { createSlides } from './slides/slides';
export { createViewer } from './viewer/viewer';
