const SMALLEST_FONT = 7;
const STEPS = 7;

/** Gives `slide` the largest type that shows all of it on `stage`. Below a least size it scrolls. */
export function fitSlide(slide: HTMLElement, stage: HTMLElement, leastStartingSize: number): void {
  const fitsAt = (size: number) => {
    slide.style.fontSize = `${size}px`;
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
