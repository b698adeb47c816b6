import type { Palette } from '../palette';

/** Mermaid's settings, for whoever has a DOM to draw in. */
export function diagramConfig(palette: Palette): object {
  return {
    securityLevel: 'stricter',
    suppressErrorRendering: true,
    theme: 'base',
    themeVariables: diagramColours(palette),
    flowchart: { minNodeWidth: 40, rankSpacing: 36, nodeSpacing: 28 },
  };
}

/** What Mermaid drew, for an image: as one it can neither run, fetch nor style anything. */
export function diagramImage(svg: string): { src: string; width: number } {
  return {
    src: `data:image/svg+xml,${encodeURIComponent(svg)}`,
    width: Number(/viewBox="\S+ \S+ (\S+)/.exec(svg)?.[1]),
  };
}

function diagramColours({ isDark, page, inset, text, muted, line, accent, accentWash }: Palette) {
  return {
    darkMode: isDark,
    background: page,
    textColor: text,
    lineColor: muted,
    primaryColor: accentWash,
    primaryTextColor: text,
    primaryBorderColor: accent,
    secondaryColor: line,
    tertiaryColor: inset,
    edgeLabelBackground: page,
    noteBkgColor: inset,
    noteTextColor: text,
    noteBorderColor: line,
    useGradient: false,
    dropShadow: 'none',
  };
}
