export function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}
