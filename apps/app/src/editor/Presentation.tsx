import type { NoteDraft } from '@shn/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../navigation/places';
import { host } from '../platform/host';
import { FullScreen } from './FullScreen';
import type { SlidesHandle } from './page/bridge';
import { Surface } from './page/Surface';
import { useContentHost } from './use-content-host';
import { useContentOptions } from './use-editor-options';

export function Presentation({
  draft,
  place,
  close,
}: {
  draft: NoteDraft;
  place: Place;
  close: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const options = useContentOptions();
  const slides = useRef<SlidesHandle>(null);
  // Kept here in case the phone ends the page.
  const [slide, setSlide] = useState(0);
  const content = useContentHost({ draft, place, refresh: (id) => slides.current?.refresh(id) });
  useEffect(() => host.enterFullScreen(), []);
  return (
    <FullScreen label={t('editor.present')} onBack={close}>
      <Surface
        page="slides"
        ref={slides}
        options={{ ...options, firstSlide: slide }}
        onSlide={setSlide}
        load={() => Promise.resolve(draft.getState().text.body)}
        close={close}
        {...content}
      />
    </FullScreen>
  );
}
