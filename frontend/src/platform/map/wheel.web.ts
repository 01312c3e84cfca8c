import type { ScreenPoint } from '@ows/core/stations/viewport';
import type { View } from 'react-native';

const PX_PER_ZOOM = 200;

/** Turns the wheel over a view into zoom steps, in place of scrolling. Returns how to stop. */
export function onWheelZoom(view: View, zoom: (at: ScreenPoint, step: number) => void): () => void {
  const element = view as unknown as HTMLElement;
  const onWheel = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    zoom({ x: event.clientX - left, y: event.clientY - top }, -event.deltaY / PX_PER_ZOOM);
  };
  element.addEventListener('wheel', onWheel, { passive: false });
  return () => element.removeEventListener('wheel', onWheel);
}
