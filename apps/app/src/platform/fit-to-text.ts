import type { FitToText } from './types';

export const fitToText: FitToText = () => undefined;
