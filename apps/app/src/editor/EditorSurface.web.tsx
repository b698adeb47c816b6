import { lazy, Suspense, type ReactNode } from 'react';
import type { SurfaceProps } from './bridge';

// The editor is fetched beside the first list, not before it.
const loading = import('./EditorPage');
const EditorPage = lazy(() => loading);

export function EditorSurface(props: SurfaceProps): ReactNode {
  return (
    <Suspense>
      <EditorPage {...props} />
    </Suspense>
  );
}
