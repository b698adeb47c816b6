/** A ref that gives a view a tooltip. React Native has none, but on the web a view is an element. */
export function withTooltip(title: string): (view: object | null) => void {
  return (view) => {
    if (view && 'title' in view) view.title = title;
  };
}
