/** From the middle of the screen. */
export interface Point {
  x: number;
  y: number;
}

export interface Zoom extends Point {
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

export const unzoomed: Zoom = { scale: 1, x: 0, y: 0 };
const closest = 6;

/** What was under `from` comes under `to`, `factor` times as large. */
export function moved(zoom: Zoom, from: Point, to: Point, factor: number): Zoom {
  const scale = Math.min(Math.max(zoom.scale * factor, 1), closest);
  const growth = scale / zoom.scale;
  return { scale, x: to.x - (from.x - zoom.x) * growth, y: to.y - (from.y - zoom.y) * growth };
}

/** No edge of the photo comes further in than the screen's own. */
export function keptInSight({ scale, x, y }: Zoom, photo: Size, screen: Size): Zoom {
  const fit = scale * Math.min(screen.width / photo.width, screen.height / photo.height);
  const within = (offset: number, side: keyof Size) => {
    const slack = Math.max(0, (photo[side] * fit - screen[side]) / 2);
    return Math.min(Math.max(offset, -slack), slack);
  };
  return { scale, x: within(x, 'width'), y: within(y, 'height') };
}

/** The middle of one or two fingers, and how far apart they are. */
export function gripOf([first, second]: Point[]): Point & { spread: number } {
  if (!second) return { ...first!, spread: 1 };
  const spread = Math.max(1, Math.hypot(first!.x - second.x, first!.y - second.y));
  return { x: (first!.x + second.x) / 2, y: (first!.y + second.y) / 2, spread };
}
