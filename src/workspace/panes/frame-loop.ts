import type { GpuSurface } from "@/components/services-context";
import { GpuMemoryError } from "@/core/gpu/allocation";
import type { Renderer } from "@/core/rendering/renderer";
import type { PixelSize } from "@/core/rendering/view-renderer";
import type { ViewSpec } from "@/core/rendering/view-spec";
import type { ViewContent } from "@/core/scene/scene";
import { isSameValue } from "./is-same-value";

const MAX_3D_PIXEL_RATIO = 2;
const MOVING_3D_SCALE = 0.5;
/** A 3D view that has not changed for this long is at rest. */
const REST_DELAY_MS = 160;

export type FrameStatus = "loading" | "moving" | "complete" | "failed";

interface FrameSource<Content extends ViewContent> {
  readonly buildContent: () => Content;
  /** Receives each content once its image is on screen. */
  readonly onPresent: (content: Content) => void;
  readonly onStatusChange: (status: FrameStatus) => void;
}

interface FrameTarget {
  readonly renderer: Renderer;
  readonly surface: GpuSurface;
  readonly format: GPUTextureFormat;
  readonly pixelRatio: number;
}

/** Draws on request, with at most one frame in flight. An unchanged image is not drawn again. */
export class FrameLoop<Content extends ViewContent> {
  private readonly target: FrameTarget;
  private readonly source: FrameSource<Content>;
  private drawnSpec: ViewSpec | null = null;
  private drawnSize: PixelSize | null = null;
  private restTimer: ReturnType<typeof setTimeout> | undefined;
  private needsRedraw = false;
  private isRequested = false;
  private isInFlight = false;
  private isLoading = true;
  private hasShownImage = false;
  private isPreparing = false;
  private isStopped = false;

  constructor(target: FrameTarget, source: FrameSource<Content>) {
    this.target = target;
    this.source = source;
  }

  requestFrame(): void {
    this.isRequested = true;
    if (this.isInFlight) return;
    this.isInFlight = true;
    requestAnimationFrame(() => void this.runFrame().catch((error) => this.reportFailure(error)));
  }

  stopDrawing(): void {
    this.isStopped = true;
    clearTimeout(this.restTimer);
  }

  private requestRedraw(): void {
    this.needsRedraw = true;
    this.requestFrame();
  }

  /** Rethrows all but a lack of memory, so that development builds and tests show a defect. */
  private reportFailure(error: unknown): void {
    if (this.isStopped) return;
    this.stopDrawing();
    this.source.onStatusChange("failed");
    if (!(error instanceof GpuMemoryError)) throw error;
  }

  private async runFrame(): Promise<void> {
    if (this.isStopped) return;
    this.isRequested = false;
    const content = this.source.buildContent();
    const hasChanged = !isSameValue(content.spec, this.drawnSpec);
    // The first preparation compiles pipelines, which cannot be used until it ends.
    const canDraw = this.hasShownImage || !this.isPreparing;
    if (canDraw && (hasChanged || this.needsRedraw)) await this.drawSpec(content.spec, hasChanged);
    this.source.onPresent(content);
    this.isInFlight = false;
    if (this.isRequested) this.requestFrame();
  }

  private async drawSpec(spec: ViewSpec, hasChanged: boolean): Promise<void> {
    const { renderer, surface, format, pixelRatio } = this.target;
    clearTimeout(this.restTimer);
    this.needsRedraw = false;
    this.drawnSpec = spec;
    const is3d = spec.kind === "volume" || spec.kind === "mesh";
    const isMoving = is3d && hasChanged;
    const restPixelRatio = is3d ? Math.min(pixelRatio, MAX_3D_PIXEL_RATIO) : pixelRatio;
    const size = this.resizeSurface(spec, restPixelRatio * (isMoving ? MOVING_3D_SCALE : 1));
    if (isMoving && !this.isLoading) this.source.onStatusChange("moving");
    const view = surface.getCurrentTexture().createView();
    const isComplete = renderer.renderView(spec, { view, format, ...size });
    await surface.present();
    if (this.isStopped) return;

    this.isLoading = !isComplete;
    this.hasShownImage ||= isComplete;
    if (this.isLoading) {
      this.source.onStatusChange("loading");
      this.prepareSpec(spec).catch((error) => this.reportFailure(error));
    } else if (isMoving) {
      this.source.onStatusChange("moving");
      this.restTimer = setTimeout(() => this.requestRedraw(), REST_DELAY_MS);
    } else {
      this.source.onStatusChange("complete");
    }
  }

  private resizeSurface({ viewport }: ViewSpec, pixelRatio: number): PixelSize {
    const { renderer, surface } = this.target;
    const size = {
      widthPx: Math.ceil(viewport.size.widthPt * pixelRatio),
      heightPx: Math.ceil(viewport.size.heightPt * pixelRatio),
    };
    if (!isSameValue(size, this.drawnSize)) {
      surface.configure(renderer.volume.root.device, size.widthPx, size.heightPx);
      this.drawnSize = size;
    }
    return size;
  }

  private async prepareSpec(spec: ViewSpec): Promise<void> {
    if (this.isPreparing) return;
    this.isPreparing = true;
    await this.target.renderer.prepareView(spec);
    this.isPreparing = false;
    this.requestRedraw();
  }
}
