import type { ReactNode } from 'react';
import type { SurfaceProps } from './bridge';
import EditorWebView from './EditorWebView';

export function EditorSurface(props: SurfaceProps): ReactNode {
  return (
    <EditorWebView
      {...props}
      dom={{ style: { flex: 1 }, scrollEnabled: false, contentInsetAdjustmentBehavior: 'never' }}
    />
  );
}
