import type { NoteDraft } from '@shn/core';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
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
  // Kept in the address, which outlasts the page and a visit to a linked note.
  const slide = Math.max(0, Math.trunc(Number(place.slides)) - 1 || 0);
  const content = useContentHost({ draft, place, refresh: (id) => slides.current?.refresh(id) });
  useEffect(() => host.enterFullScreen(), []);
  return (
    <FullScreen label={t('editor.present')} onBack={close}>
      <Surface
        page="slides"
        ref={slides}
        options={{ ...options, firstSlide: slide }}
        onSlide={(index) => router.setParams({ slides: String(index + 1) })}
        load={() => Promise.resolve(draft.getState().text.body)}
        close={close}
        {...content}
      />
    </FullScreen>
  );
}
