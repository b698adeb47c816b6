import type { Viewer, ViewerHost, ViewerOptions } from '../contract';
import { showReader } from '../pdf/reader';
import { READER_STYLES } from '../pdf/styles';
import { iconButton } from '../ui/controls';
import { element } from '../ui/element';
import { applyAppearance, mountSurface } from '../ui/surface';
import { PICTURE_STYLES, showPicture } from './picture';

const VIEWER_STYLES = `
.shn-viewer, .shn-viewer > section { display: flex; flex-direction: column; outline: none; }
.shn-viewer > section { flex: 1; min-height: 0; overflow: auto; }
.shn-viewer > header { display: flex; gap: 4px; align-items: center; padding: 2px 4px; border-bottom: 1px solid var(--line); }
.shn-viewer > header > bdi { flex: 1; overflow: hidden; font-weight: 600; text-align: left; text-overflow: ellipsis; white-space: nowrap; }
.shn-viewer > header > div { display: flex; }
`;

/** Fills `parent` with a picture or a PDF. The host gives it the whole screen, and closes it on Back. */
export function createViewer(
  parent: HTMLElement,
  options: ViewerOptions,
  host: ViewerHost,
): Viewer {
  const { viewed, labels } = options;
  const closing = new AbortController();
  const save = () => viewed.id && host.openLink({ kind: 'id', id: viewed.id });
  const tools = element('div');
  if (viewed.id) tools.append(iconButton('save', labels.saveOrOpen, save));
  const stage = element('section');
  const root = mountSurface(parent, 'shn-viewer', VIEWER_STYLES + PICTURE_STYLES + READER_STYLES);
  root.append(
    element(
      'header',
      {},
      iconButton('close', labels.close, () => host.close()),
      element('bdi', {}, viewed.name),
      tools,
    ),
    stage,
  );
  root.tabIndex = -1;
  applyAppearance(root, options);
  root.focus();

  const frame = { root, tools, stage, save, signal: closing.signal };
  if (viewed.kind === 'pdf') showReader(viewed.url, options, frame);
  else showPicture(viewed, labels, frame);
  return {
    destroy() {
      closing.abort();
      root.remove();
    },
  };
}
