const SMALLEST_FONT = 7;
const STEPS = 7;
const SMALLEST_WIDE_FONT = 11;

/** What cannot wrap, and scrolls sideways if it is still too wide. */
const WIDE_PARTS = 'pre, .table-frame, .formula-display';

/** A wide part shrinks by itself, so that the text around it stays large. */
function fitWideParts(slide: HTMLElement, size: number): void {
  for (const part of slide.querySelectorAll<HTMLElement>(WIDE_PARTS)) {
    part.style.fontSize = '';
    const share = part.clientWidth / part.scrollWidth;
    if (share < 1) {
      const fitting = parseFloat(getComputedStyle(part).fontSize) * share * 0.96;
      part.style.fontSize = `${Math.max(fitting, Math.min(size, SMALLEST_WIDE_FONT))}px`;
    }
    part.classList.toggle('shn-scrolls', part.scrollWidth > part.clientWidth);
  }
}

/** Gives `slide` the largest type that shows all of it on `stage`. Below a least size it scrolls. */
export function fitSlide(slide: HTMLElement, stage: HTMLElement, leastStartingSize: number): void {
  const fitsAt = (size: number) => {
    slide.style.fontSize = `${size}px`;
    fitWideParts(slide, size);
    return slide.offsetHeight <= stage.clientHeight && slide.scrollWidth <= slide.clientWidth;
  };
  let [fitting, tooLarge] = [
    SMALLEST_FONT,
    Math.max(leastStartingSize, Math.min(stage.clientWidth / 30, stage.clientHeight / 17)),
  ];
  if (fitsAt(tooLarge)) return;
  for (let step = 0; step < STEPS; step++) {
    const middle = (fitting + tooLarge) / 2;
    if (fitsAt(middle)) fitting = middle;
    else tooLarge = middle;
  }
  fitsAt(fitting);
}
