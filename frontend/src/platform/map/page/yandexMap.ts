import { wrapLon } from '@ows/core/stations/geo';
import type { MapPin, MessageFromMap } from '@ows/core/stations/mapMessages';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from '@ows/core/stations/viewport';
import type * as Yandex from '@yandex/ymaps3-types';
import { pinElement } from './pinElement';

export interface PageMap {
  moveTo(camera: Camera): void;
  showPins(pins: readonly MapPin[]): void;
}

/** The map reports every frame of a move. The app hears of it once it has come to rest. */
const REST_MS = 120;

function toLocation({ centre, zoom }: Camera): Yandex.YMapCenterZoomLocation {
  return { center: [centre.lon, centre.lat], zoom };
}

export function createYandexMap(
  api: typeof Yandex,
  container: HTMLElement,
  camera: Camera,
  send: (message: MessageFromMap) => void,
): PageMap {
  const map = new api.YMap(container, {
    location: toLocation(camera),
    theme: 'dark',
    zoomRange: { min: MIN_ZOOM, max: MAX_ZOOM },
    zoomRounding: 'smooth',
    // The app works out what is in view for a map with north up and no tilt.
    behaviors: ['drag', 'pinchZoom', 'scrollZoom', 'dblClick', 'oneFingerZoom'],
    showScaleInCopyrights: true,
  });
  let resting: ReturnType<typeof setTimeout> | undefined;
  const onUpdate: Yandex.MapEventUpdateHandler = ({ location: { center, zoom }, mapInAction }) => {
    clearTimeout(resting);
    if (mapInAction) return;
    const centre = { lat: center[1], lon: wrapLon(center[0]) };
    resting = setTimeout(() => send({ type: 'moved', camera: { centre, zoom } }), REST_MS);
  };
  const onClick: Yandex.DomEventHandler = (object) => {
    if (object?.type !== 'marker') send({ type: 'groundTapped' });
  };
  map.addChild(new api.YMapDefaultSchemeLayer({}));
  map.addChild(new api.YMapDefaultFeaturesLayer({}));
  map.addChild(new api.YMapListener({ onUpdate }));
  map.addChild(new api.YMapListener({ layer: 'any', onClick }));

  const markers = new Map<string, Yandex.YMapMarker>();
  return {
    moveTo(next) {
      clearTimeout(resting);
      map.setLocation(toLocation(next));
    },
    showPins(pins) {
      const wanted = new Map(pins.map((pin) => [JSON.stringify(pin), pin]));
      for (const [content, marker] of markers) {
        if (wanted.delete(content)) continue;
        map.removeChild(marker);
        markers.delete(content);
      }
      for (const [content, pin] of wanted) {
        const element = pinElement(pin, () => send({ type: 'pinTapped', key: pin.key }));
        const marker = new api.YMapMarker(
          { coordinates: [pin.lon, pin.lat], zIndex: pin.selected ? 1 : 0 },
          element,
        );
        markers.set(content, marker);
        map.addChild(marker);
      }
    },
  };
}
