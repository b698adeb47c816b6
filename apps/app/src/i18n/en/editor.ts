import { ENGLISH_LABELS } from '@shn/editor/contract';

export const editor = {
  mode: 'View',
  modes: { edit: 'Edit', split: 'Split', preview: 'Preview' },
  labels: ENGLISH_LABELS,
} as const;
