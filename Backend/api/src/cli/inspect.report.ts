import {
  extentOf,
  planImport,
  previewProblem,
  type ImportAnswers,
  type Preview,
} from '@cad-gis-field/formats/import';

function contents({ layers }: Preview): object {
  const entities = layers.flatMap((layer) => layer.entities);
  return {
    texts: entities.flatMap((entity) => (entity.type === 'text' ? [entity.text] : [])),
    points: entities.flatMap((entity) => {
      if (entity.type !== 'point') return [];
      const [e, n, h = null] = entity.geometry.position;
      return [{ id: entity.point?.pointId ?? null, code: entity.point?.code ?? '', e, n, h }];
    }),
    parcels: [],
  };
}

/** The import preview as `inspect` prints it. */
export function describePreview(preview: Preview, answers: ImportAnswers, full: boolean): object {
  const { format, epsg, layers, found, skipped, badRows } = preview;
  const { asks, placement } = planImport(preview, { answers });
  return {
    format,
    error: previewProblem(preview)?.message,
    epsg,
    asks,
    found,
    skipped,
    layers: Object.fromEntries(layers.map(({ name, entities }) => [name, entities.length])),
    bbox: extentOf(layers) ?? null,
    counts: {
      points: layers.reduce((sum, layer) => sum + layer.pointCount, 0),
      parcels: 0,
      buildings: 0,
    },
    outside: placement?.outside ?? null,
    wouldFitWith: placement?.remedy,
    badRows: badRows.map(({ line, text, reason }) => ({ line, text, reason: reason.message })),
    ...(full && contents(preview)),
  };
}
