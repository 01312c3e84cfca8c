import type { MapPin } from '@ows/core/stations/mapMessages';
import { lookOf, PIN_PX } from '../pinLooks';

function svgElement(name: string, attributes: Record<string, string | number>): SVGElement {
  const element = document.createElementNS('http://www.w3.org/2000/svg', name);
  for (const [key, value] of Object.entries(attributes)) element.setAttribute(key, String(value));
  return element;
}

/** Names come from users, so they only ever go in as text. */
export function pinElement(pin: MapPin, onTap: () => void): HTMLElement {
  const { radius, fill, ring, ink, glyph } = lookOf(pin);
  const picture = svgElement('svg', { width: PIN_PX, height: PIN_PX, 'stroke-width': 2.5 });
  picture.append(
    svgElement('circle', { cx: PIN_PX / 2, cy: PIN_PX / 2, r: radius, fill, stroke: ring }),
    svgElement('path', {
      d: glyph,
      fill: 'none',
      stroke: ink,
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    }),
  );
  const button = document.createElement('button');
  button.setAttribute('aria-label', pin.label);
  button.disabled = pin.kind === 'you';
  button.addEventListener('click', onTap);
  button.append(picture);
  if (pin.text) {
    const text = document.createElement(pin.kind === 'cluster' ? 'span' : 'small');
    text.textContent = pin.text;
    Object.assign(text.style, { color: ink, background: fill });
    button.append(text);
  }
  return button;
}
