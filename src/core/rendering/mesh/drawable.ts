/** A range of an indexed mesh whose vertices are `MeshVertex` values. */
export interface Drawable {
  readonly vertices: GPUBuffer;
  readonly indices: GPUBuffer;
  readonly firstTriangle: number;
  readonly triangleCount: number;
}
