import { Animated } from 'react-native';
import { gripOf, keptInSight, moved, unzoomed, type Point, type Size, type Zoom } from './zoom';

export interface Stage {
  photo: Size;
  screen: Size;
  /** False when there is no photo that way. */
  turnPage(step: number): boolean;
}

const tapReach = 10;
const swipeReach = 48;
const doubleTapMs = 300;
const doubleTapFactor = 2.5;

/** Pinch, drag, double tap and swipe. Reanimated would do it too, but is not in the web's first script. */
export class PhotoGestures {
  readonly scale = new Animated.Value(1);
  readonly shift = new Animated.ValueXY();
  /** How far the row of photos is dragged from its place. */
  readonly swipe = new Animated.Value(0);
  private zoom = unzoomed;
  private start = { zoom: unzoomed, grip: gripOf([unzoomed]), fingers: 0 };
  private kind: 'tap' | 'swipe' | 'zoom' = 'tap';
  private dragged = 0;
  private lastTapAt = -Infinity;

  press(fingers: Point[]): void {
    this.kind = 'tap';
    this.dragged = 0;
    this.start = { zoom: this.zoom, grip: gripOf(fingers), fingers: fingers.length };
  }

  move(fingers: Point[], stage: Stage): void {
    if (fingers.length !== this.start.fingers) {
      this.press(fingers);
      this.kind = 'zoom';
      this.swipe.setValue(0);
    }
    const { zoom, grip: from } = this.start;
    const to = gripOf(fingers);
    if (this.kind === 'tap' && Math.hypot(to.x - from.x, to.y - from.y) > tapReach) {
      this.kind = zoom.scale === 1 && fingers.length === 1 ? 'swipe' : 'zoom';
    }
    if (this.kind === 'swipe') this.swipe.setValue((this.dragged = to.x - from.x));
    if (this.kind === 'zoom') this.show(moved(zoom, from, to, to.spread / from.spread), stage);
  }

  release(at: number, stage: Stage): void {
    if (this.kind === 'swipe') {
      const step = -Math.sign(this.dragged);
      const turns = Math.abs(this.dragged) > swipeReach && stage.turnPage(step);
      if (turns) this.swipe.setValue(this.dragged + step * stage.screen.width);
      Animated.timing(this.swipe, { toValue: 0, duration: 180, useNativeDriver: false }).start();
    }
    const isDouble = this.kind === 'tap' && at - this.lastTapAt < doubleTapMs;
    this.lastTapAt = this.kind === 'tap' && !isDouble ? at : -Infinity;
    if (isDouble) this.toggleZoom(this.start.grip, stage);
  }

  toggleZoom(at: Point, stage: Stage): void {
    this.zoomBy(this.zoom.scale > 1 ? 0 : doubleTapFactor, at, stage);
  }

  zoomBy(factor: number, at: Point, stage: Stage): void {
    this.show(moved(this.zoom, at, at, factor), stage);
  }

  reset(): void {
    this.draw(unzoomed);
  }

  private show(zoom: Zoom, { photo, screen }: Stage) {
    this.draw(keptInSight(zoom, photo, screen));
  }

  private draw(zoom: Zoom) {
    this.zoom = zoom;
    this.scale.setValue(zoom.scale);
    this.shift.setValue(zoom);
  }
}
