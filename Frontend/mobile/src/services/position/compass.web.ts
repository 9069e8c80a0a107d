const EVENT = 'deviceorientationabsolute';

export function watchCompass(onHeading: (magnetic: number | undefined) => void): () => void {
  // Alpha turns anticlockwise, and is null on a device without a compass.
  const listener = ({ alpha }: DeviceOrientationEvent): void =>
    onHeading(alpha === null ? undefined : (360 - alpha + screen.orientation.angle) % 360);
  window.addEventListener(EVENT, listener);
  return () => window.removeEventListener(EVENT, listener);
}
