import type { ContentHost, Viewed } from '@shn/editor/contract';
import { useState, type ReactNode } from 'react';
import { FullScreen } from './FullScreen';
import { Surface } from './page/Surface';
import { useContentOptions } from './use-editor-options';

/** A picture or a PDF over the whole screen. It is a page of its own, as the editor's covers only the text. */
export function useViewer(host: ContentHost): [viewer: ReactNode, view: (it: Viewed) => void] {
  const options = useContentOptions();
  const [viewed, setViewed] = useState<Viewed>();
  const close = () => setViewed(undefined);
  const viewer = viewed && (
    <FullScreen label={viewed.name || options.labels[viewed.kind]} onBack={close}>
      <Surface
        page="viewer"
        options={{ ...options, viewed }}
        load={() => Promise.resolve('')}
        openLink={(target) => host.openLink(target)}
        close={close}
      />
    </FullScreen>
  );
  return [viewer, setViewed];
}
