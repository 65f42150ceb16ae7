// A covered screen is `display: none`, where every measure that FlashList takes reads 0.

const usualRowHeight = 100;

/** Or it concludes that ten thousand rows fit on the screen, and mounts them all. */
export function keepRowHeight(row: unknown): void {
  const element = row as HTMLElement;
  let height = usualRowHeight;
  Object.defineProperty(element, 'clientHeight', {
    configurable: true,
    get: () => (element.offsetParent ? (height = element.offsetHeight) : height),
  });
}

/** Or, covered in mid-scroll, it comes back with its rows drawn at the top and none in sight. */
export function keepScrollOffset(scroller: unknown): () => void {
  const element = scroller as HTMLElement;
  const observer = new ResizeObserver(() => {
    if (element.scrollTop > 0) element.dispatchEvent(new Event('scroll'));
  });
  observer.observe(element);
  return () => observer.disconnect();
}
