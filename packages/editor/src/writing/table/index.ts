import type { Extension } from '@codemirror/state';
import type { EditorLabels } from '../../contract';
import { gridBar } from './bar';
import { sourceTable } from '../grids';
import { gridGuard } from './guard';
import { gridLayout } from './layout';
import { gridMovement } from './movement';

/** Tables are grids, wherever marks are hidden. */
export function tableGrids(labels: () => EditorLabels): Extension {
  return [sourceTable, gridGuard, gridLayout, gridMovement, gridBar(labels)];
}
