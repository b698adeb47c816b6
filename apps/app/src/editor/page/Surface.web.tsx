import { lazy, Suspense, type ReactNode } from 'react';
import { fromBrowserFile } from '../../platform/pickers.web';
import type { SurfaceProps } from './bridge';

// The editor is fetched beside the first list, not before it.
const loading = import('./Page');
const Page = lazy(() => loading);

export function Surface(props: SurfaceProps): ReactNode {
  return (
    <Suspense>
      {props.page === 'editor' ? (
        <Page {...props} attachFile={(file) => props.attach(fromBrowserFile(file))} />
      ) : (
        <Page {...props} />
      )}
    </Suspense>
  );
}
