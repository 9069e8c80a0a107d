import { addToTally, emptyTally, type ReadEntity, type Reader } from '../reader';
import { headText, readText } from '../text';
import { FeatureCollector } from './collector';
import { epsgOfCrsMember } from './crsMember';
import { FeatureCutter } from './featureCutter';
import { isObject, parseObject, type JsonObject } from './json';
import { geoJsonProblem } from './problems';
import { attributesOf, styleOf } from './properties';
import { shapesOf } from './shapes';

class Features {
  readonly collector = new FeatureCollector();
  readonly entities: ReadEntity[] = [];
  readonly found = emptyTally();
  readonly skipped = emptyTally();
  count = 0;
  isGeoJson = false;
  /** Undefined until a `crs` member is met. */
  epsg: number | null | undefined;

  add(object: JsonObject): void {
    this.noteSystem(object);
    const isBare = 'coordinates' in object || 'geometries' in object;
    if (object.type === 'FeatureCollection' || ('features' in object && !('geometry' in object))) {
      this.isGeoJson ||= object.type === 'FeatureCollection';
      // The cutter leaves none here, unless collections are nested.
      const members = Array.isArray(object.features) ? object.features : [];
      for (const member of members) if (isObject(member)) this.add(member);
    } else {
      this.addFeature(isBare && !('geometry' in object) ? { geometry: object } : object);
    }
  }

  private addFeature({ type: kind, id, geometry, properties }: JsonObject): void {
    this.count++;
    if (isObject(geometry)) this.noteSystem(geometry);
    const type =
      isObject(geometry) && typeof geometry.type === 'string' ? geometry.type : 'Feature';
    const { shapes, lost } = shapesOf(geometry);
    this.isGeoJson ||= kind === 'Feature' || shapes.length > 0;
    addToTally(this.found, '', type);
    for (const name of shapes.length > 0 ? lost : [type]) addToTally(this.skipped, '', name);

    const own = isObject(properties) ? properties : {};
    const attributes = attributesOf(own);
    if (typeof id === 'string' || typeof id === 'number') attributes.id ??= String(id);
    for (const entity of this.collector.entitiesOf(shapes, attributes)) {
      const style = styleOf(own, entity.type);
      if (style) entity.style = style;
      this.entities.push(entity);
    }
  }

  private noteSystem({ crs }: JsonObject): void {
    if (crs === undefined || crs === null) return;
    const epsg = epsgOfCrsMember(crs);
    if (this.epsg && epsg && epsg !== this.epsg) {
      throw geoJsonProblem('mixedSystems', { first: this.epsg, second: epsg });
    }
    this.epsg = epsg ?? this.epsg ?? null;
  }
}

export const geoJsonReader: Reader = {
  recognises(head) {
    const text = headText(head).replaceAll('\x1e', '');
    if (!/^\s*(\[\s*)?\{/.test(text) || /"(Topology|CityJSON|geometryType)"/.test(text)) {
      return false;
    }
    return /"type"\s*:\s*"(Feature|Geometry)(Collection)?"|"coordinates"\s*:\s*\[/.test(text);
  },

  async read(source, answers, pace) {
    const features = new Features();
    const malformed = (): Error => geoJsonProblem('malformed', { count: features.count });
    const cutter = new FeatureCutter((json) => {
      const object = parseObject(json);
      if (!object) throw malformed();
      features.add(object);
    }, malformed);
    const { questions } = await readText(source, { answers, pace }, (text) => cutter.push(text));
    cutter.end();
    if (!features.isGeoJson) throw geoJsonProblem('notGeoJson');
    const { collector, entities, found, skipped, epsg } = features;
    const layers = [{ name: '', entities }];
    return {
      format: 'geojson',
      ...collector.system(epsg),
      layers,
      found,
      skipped,
      badRows: [],
      questions,
    };
  },
};
