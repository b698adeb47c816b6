import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { fromBrowserFile } from '../../platform/pickers.web';
import type { SurfaceProps } from './bridge';
import { pageCode } from './page-code.web';

export function Surface(props: SurfaceProps): ReactNode {
  const { Page } = useQuery(pageCode).data ?? {};
  if (!Page) return null;
  return props.page === 'editor' ? (
    <Page {...props} attachFile={(file) => props.attach(fromBrowserFile(file))} />
  ) : (
    <Page {...props} />
  );
}
