import { FeatureCollector } from '../geojson';
import { addToTally, emptyTally, type ReadEntity, type Reading, type ReadLayer } from '../reader';
import { attributesOfPlacemark } from './attributes';
import type { Folder } from './documentParser';
import type { KmlElement } from './element';
import { shapesOfPlacemark } from './geometry';
import type { Styles } from './styles';

interface Contents {
  entities: ReadEntity[];
  found: Map<string, number>;
  skipped: Map<string, number>;
}

const count = (counts: Map<string, number>, type: string): unknown =>
  counts.set(type, (counts.get(type) ?? 0) + 1);

const pathTo = (folder: Folder | undefined): Folder[] =>
  folder ? [...pathTo(folder.parent), folder] : [];

/** What each folder holds. Layers are named at the end: a folder's name may follow its contents. */
export class Placemarks {
  private readonly collector = new FeatureCollector();
  private readonly folders = new Map<Folder, Contents>();

  add(placemark: KmlElement, folder: Folder, styles: Styles): void {
    const contents = this.contentsOf(folder);
    const { shapes, lost } = shapesOfPlacemark(placemark);
    count(contents.found, 'Placemark');
    for (const type of shapes.length > 0 ? lost : ['Placemark']) count(contents.skipped, type);
    for (const inner of placemark.getElementsByTagName('Placemark')) this.skip(inner, folder);

    const entities = this.collector.entitiesOf(shapes, attributesOfPlacemark(placemark));
    styles.note(placemark, entities);
    for (const entity of entities) {
      if (entity.type === 'point' && entity.geometry.position.length === 3) {
        entity.point = { ...entity.point, heightSystem: 'sea-level' };
      }
      contents.entities.push(entity);
    }
  }

  skip({ tagName }: KmlElement, folder: Folder): void {
    const { found, skipped } = this.contentsOf(folder);
    count(found, tagName);
    count(skipped, tagName);
  }

  finish(): Pick<Reading, 'epsg' | 'geographic' | 'layers' | 'found' | 'skipped'> {
    const layers = new Map<string, ReadLayer>();
    const [found, skipped] = [emptyTally(), emptyTally()];
    for (const [folder, contents] of this.folders) {
      const path = pathTo(folder);
      const name = path.flatMap((step) => step.name || []).join('/');
      for (const [type, number] of contents.found) addToTally(found, name, type, number);
      for (const [type, number] of contents.skipped) addToTally(skipped, name, type, number);
      if (contents.entities.length === 0) continue;
      const layer = layers.get(name) ?? { name, visible: false, entities: [] };
      layers.set(name, layer);
      layer.visible ||= path.every(({ visible }) => visible);
      for (const entity of contents.entities) layer.entities.push(entity);
    }
    return { ...this.collector.system(), layers: [...layers.values()], found, skipped };
  }

  private contentsOf(folder: Folder): Contents {
    const contents = this.folders.get(folder) ?? {
      entities: [],
      found: new Map(),
      skipped: new Map(),
    };
    this.folders.set(folder, contents);
    return contents;
  }
}
