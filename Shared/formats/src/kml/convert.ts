import { kml } from '@tmcw/togeojson';
import type { Feature, Geometry } from 'geojson';
import { KmlElement } from './element';

/** Shows togeojson one element and no more, so that it does not search it again for each field. */
class Holder extends KmlElement {
  override getElementsByTagName(tagName: string): KmlElement[] {
    const [held] = this.children;
    if (held.tagName === 'Style') return super.getElementsByTagName(tagName);
    return held.tagName === tagName ? this.children : [];
  }
}

/** What togeojson makes of a placemark that holds only this geometry or style. */
export function convert(element: KmlElement): Feature<Geometry | null> {
  const document = new Holder('kml', [new Holder('Placemark', [element])]);
  return kml(document as unknown as Parameters<typeof kml>[0]).features[0];
}
