export interface PixelSize {
  readonly widthPx: number;
  readonly heightPx: number;
}

export const OFFSCREEN_FORMAT = "rgba8unorm";

/** A canvas texture or an offscreen one. The view's whole viewport is drawn onto it. */
export interface RenderTarget extends PixelSize {
  readonly view: GPUTextureView;
  readonly format: GPUTextureFormat;
}

/** Draws one kind of `ViewSpec`. */
export interface ViewRenderer<Spec> {
  /** Submits one frame. Returns false when the frame lacks something that `prepare` builds. */
  render(spec: Spec, target: RenderTarget): boolean;
  prepare(spec: Spec, format: GPUTextureFormat): Promise<void>;
  destroy(): void;
}
