import { Emitter } from '../common/Emitter';
import { clamp } from '../common/numbers';
import { RADIANS_PER_DEGREE } from '../geo/greatCircle';
import type { Coordinates } from '../geo/locator';
import type { CancelTimer, Clock } from '../platform/Clock';
import type { Task, TaskRunner } from '../scheduling/TaskRunner';
import { Throttle } from '../scheduling/Throttle';
import { createGraticule, interpolatePath } from './mapGeometry';
import { loadOutlines, type Outline, projectOutline, type ViewportSize } from './outlines';
import {
  createProjection,
  type Point,
  type Projection,
  projectPolyline,
  rotateVector,
  toUnitVector,
  type Vector,
} from './projection';

const DEFAULT_CENTER: Coordinates = { latitude: 30, longitude: 0 };
/** At zoom 1 the whole globe fits the uncovered part of the viewport. */
const HEMISPHERE_ZOOM = 0.92;
const MIN_ZOOM = 0.6;
const MAX_ZOOM = 24;
const MAX_FRAMING_ZOOM = 10;
/** The space around each end of a path for its label. */
const FRAMING_MARGIN = { x: 48, y: 40 };
const MIN_BASE_RADIUS = 50;
const FRAME_INTERVAL_MS = 15;
const REFINE_DELAY_MS = 150;
const MIN_VERTEX_SPACING = { coarse: 2.5, fine: 1.2 };

export interface Viewport extends ViewportSize {
  /** The margins that controls cover. The globe is centred between them. */
  insets: Record<'top' | 'bottom' | 'left' | 'right', number>;
}

export interface GlobeFrame {
  projection: Projection;
  landPolygons: Point[][];
  graticuleLines: Point[][];
}

export function getUncoveredSize({ width, height, insets }: Viewport): ViewportSize {
  return { width: width - insets.left - insets.right, height: height - insets.top - insets.bottom };
}

/** The map's camera. Each move gives a coarse frame, and a fine one follows when it comes to rest. */
export class Globe {
  private readonly frameEmitter = new Emitter<GlobeFrame>();
  readonly onFrame = this.frameEmitter.subscribe;
  private readonly frameThrottle: Throttle;
  private viewport: Viewport = {
    width: 0,
    height: 0,
    insets: { top: 0, bottom: 0, left: 0, right: 0 },
  };
  private center = DEFAULT_CENTER;
  private zoom = HEMISPHERE_ZOOM;
  private graticule?: Vector[][];
  private coarseOutlines: readonly Outline[] = [];
  private fineOutlines?: readonly Outline[];
  private frame?: GlobeFrame;
  private cancelRefinement?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly taskRunner: TaskRunner,
    private readonly waitUntilReceiving: () => Promise<void>,
  ) {
    this.frameThrottle = new Throttle(clock, FRAME_INTERVAL_MS, () => this.publishCoarseFrame());
  }

  getFrame(): GlobeFrame | undefined {
    return this.frame;
  }

  /** Call it before moving the camera. The first call loads the outlines. */
  setViewport(viewport: Viewport): void {
    this.viewport = viewport;
    if (!this.graticule) void this.loadGeometry();
    this.frameThrottle.requestRun();
  }

  /** Shows the path between the stations, or the hemisphere of the only known one. */
  showStations(origin: Coordinates | undefined, target: Coordinates | undefined): void {
    if (origin && target) this.showPath(origin, target);
    else this.showHemisphere(target ?? origin ?? DEFAULT_CENTER);
  }

  showHemisphere(center: Coordinates): void {
    this.moveCamera(center, HEMISPHERE_ZOOM);
  }

  /** Centres the short path, and zooms until it fills the uncovered area. */
  showPath(origin: Coordinates, target: Coordinates): void {
    const midpoint = interpolatePath(origin, target, 0.5);
    const { x, y } = rotateVector(
      createProjection(midpoint, { x: 0, y: 0 }, 1),
      toUnitVector(target),
    );
    const { width, height } = getUncoveredSize(this.viewport);
    const radius = Math.min(
      Math.max(1, width / 2 - FRAMING_MARGIN.x) / Math.abs(x),
      Math.max(1, height / 2 - FRAMING_MARGIN.y) / Math.abs(y),
    );
    this.moveCamera(midpoint, Math.min(MAX_FRAMING_ZOOM, radius / this.getBaseRadius()));
  }

  /** Moves the surface with a finger that has moved by the given points. */
  panBy({ x, y }: Point): void {
    const { latitude, longitude } = this.center;
    const degreesPerPoint = 1 / (this.zoom * this.getBaseRadius() * RADIANS_PER_DEGREE);
    // The lower limit keeps the globe from spinning near a pole.
    const parallelScale = Math.max(0.4, Math.cos(latitude * RADIANS_PER_DEGREE));
    const center = {
      latitude: clamp(latitude + y * degreesPerPoint, -90, 90),
      longitude: longitude - (x * degreesPerPoint) / parallelScale,
    };
    this.moveCamera(center, this.zoom);
  }

  zoomBy(factor: number): void {
    this.moveCamera(this.center, this.zoom * factor);
  }

  private moveCamera(center: Coordinates, zoom: number): void {
    this.center = center;
    this.zoom = clamp(zoom, MIN_ZOOM, MAX_ZOOM);
    this.frameThrottle.requestRun();
  }

  private getBaseRadius(): number {
    const { width, height } = getUncoveredSize(this.viewport);
    return Math.max(MIN_BASE_RADIUS, Math.min(width, height) / 2);
  }

  private async loadGeometry(): Promise<void> {
    this.graticule = createGraticule();
    this.coarseOutlines = await this.taskRunner.runTask(loadOutlines('coarse'));
    this.frameThrottle.requestRun();
    // Evaluating the fine data is one indivisible step, which must not delay transmit audio.
    await this.waitUntilReceiving();
    this.fineOutlines = await this.taskRunner.runTask(loadOutlines('fine'));
    this.frameThrottle.requestRun();
  }

  private publishCoarseFrame(): void {
    const { viewport } = this;
    const { width, height } = getUncoveredSize(viewport);
    const origin = { x: viewport.insets.left + width / 2, y: viewport.insets.top + height / 2 };
    const projection = createProjection(this.center, origin, this.zoom * this.getBaseRadius());
    const frame = {
      projection,
      landPolygons: this.coarseOutlines
        .map((outline) => projectOutline(projection, viewport, outline, MIN_VERTEX_SPACING.coarse))
        .filter((polygon) => polygon !== undefined),
      graticuleLines: this.graticule?.flatMap((line) => projectPolyline(projection, line)) ?? [],
    };
    this.publishFrame(frame);
    this.cancelRefinement?.();
    this.cancelRefinement = this.clock.setTimeout(
      () => void this.taskRunner.runTask(this.refineFrame(frame)),
      REFINE_DELAY_MS,
    );
  }

  /** Stops as soon as another frame has replaced coarseFrame. */
  private *refineFrame(coarseFrame: GlobeFrame): Task<void> {
    if (!this.fineOutlines) return;
    const { projection } = coarseFrame;
    const landPolygons: Point[][] = [];
    for (const outline of this.fineOutlines) {
      const polygon = projectOutline(projection, this.viewport, outline, MIN_VERTEX_SPACING.fine);
      if (!polygon) continue;
      landPolygons.push(polygon);
      yield;
      if (this.frame !== coarseFrame) return;
    }
    this.publishFrame({ ...coarseFrame, landPolygons });
  }

  private publishFrame(frame: GlobeFrame): void {
    this.frame = frame;
    this.frameEmitter.emit(frame);
  }
}
