// Bundled and served in place of Yandex's script. It follows their types and draws only markers, so it
// shows that our page and the app talk properly, not that Yandex's own code agrees.
import { moveCamera, toScreen, type Viewport } from '@ows/core/stations/viewport';
import type * as Yandex from '@yandex/ymaps3-types';

type ListenerProps = Partial<Pick<Yandex.MapEvents, 'onUpdate'> & Pick<Yandex.DomEvents, 'onClick'>>;

class Layer {}

class Listener {
  constructor(readonly props: ListenerProps) {}
}

class Marker implements Pick<Yandex.YMapMarker, 'coordinates' | 'element'> {
  readonly coordinates: Yandex.LngLat;
  readonly holder = document.createElement('div');

  constructor(
    props: Yandex.YMapMarkerProps,
    readonly element: HTMLElement,
  ) {
    this.coordinates = props.coordinates;
    this.holder.append(element);
  }
}

class StandInMap implements Pick<Yandex.YMap, 'container' | 'setLocation'> {
  private readonly children = new Set<object>();
  private view: Viewport = { centre: { lat: 0, lon: 0 }, zoom: 0, width: innerWidth, height: innerHeight };

  constructor(
    readonly container: HTMLElement,
    { location, theme }: Yandex.YMapProps,
  ) {
    Object.assign(container.style, { position: 'relative', overflow: 'hidden' });
    container.dataset.theme = theme;
    this.setLocation(location);
    container.addEventListener('wheel', ({ deltaX, deltaY }) => {
      const { centre } = moveCamera(this.view, { x: deltaX, y: deltaY }, { x: 0, y: 0 });
      this.setLocation({ center: [centre.lon, centre.lat] });
    });
    container.addEventListener('click', ({ target }) => {
      if (target === container) this.tell(({ onClick }) => onClick?.(undefined, {} as Yandex.DomEvent));
    });
  }

  setLocation(location: Yandex.YMapLocationRequest): void {
    if ('center' in location)
      this.view = { ...this.view, centre: { lon: location.center[0], lat: location.center[1] } };
    if ('zoom' in location) this.view = { ...this.view, zoom: location.zoom };
    this.children.forEach((child) => this.place(child));
    const center: Yandex.LngLat = [this.view.centre.lon, this.view.centre.lat];
    const now = { center, zoom: this.view.zoom, bounds: [center, center] satisfies Yandex.LngLatBounds };
    this.tell(({ onUpdate }) =>
      onUpdate?.({ type: 'update', location: now, camera: {}, mapInAction: false }),
    );
  }

  addChild(child: object): this {
    this.children.add(child);
    if (child instanceof Marker) this.container.append(child.holder);
    this.place(child);
    return this;
  }

  removeChild(child: object): this {
    this.children.delete(child);
    if (child instanceof Marker) child.holder.remove();
    return this;
  }

  private place(child: object): void {
    if (!(child instanceof Marker)) return;
    const { x, y } = toScreen(this.view, { lon: child.coordinates[0], lat: child.coordinates[1] });
    Object.assign(child.holder.style, { position: 'absolute', left: `${x}px`, top: `${y}px` });
  }

  private tell(event: (props: ListenerProps) => void): void {
    for (const child of this.children) if (child instanceof Listener) event(child.props);
  }
}

Object.assign(globalThis, {
  ymaps3: {
    ready: Promise.resolve(),
    YMap: StandInMap,
    YMapMarker: Marker,
    YMapListener: Listener,
    YMapDefaultSchemeLayer: Layer,
    YMapDefaultFeaturesLayer: Layer,
  } satisfies Partial<Record<keyof typeof Yandex, unknown>>,
});
