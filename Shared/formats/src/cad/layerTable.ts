import { WHITE } from './appearance';
import { nameKey, type CadLayer } from './drawing';

/** A drawing's layers, with those that entities name but the file never defines. */
export class LayerTable {
  private readonly byKey: Map<string, CadLayer>;
  private readonly bySpelling = new Map<string, CadLayer>();

  constructor(defined: Map<string, CadLayer>) {
    this.byKey = new Map(defined);
  }

  named(name: string): CadLayer {
    let layer = this.bySpelling.get(name);
    if (layer) return layer;
    layer = this.byKey.get(nameKey(name));
    layer ??= { name, color: WHITE, lineType: 'solid', off: false, frozen: false, locked: false };
    this.byKey.set(nameKey(name), layer);
    this.bySpelling.set(name, layer);
    return layer;
  }

  all(): CadLayer[] {
    return [...this.byKey.values()];
  }
}
