export const drawing = {
  canvas: {
    label: 'Drawing canvas',
    packing: 'Preparing the drawing… {{percent}}%',
    scale: 'Scale bar, {{length}}',
    north: 'North up',
    fit: 'Zoom to fit',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  symbols: {
    cross: 'Cross',
    dot: 'Dot',
    'boundary-mark': 'Boundary mark',
    'control-point': 'Control point',
    benchmark: 'Benchmark',
    peg: 'Peg',
    manhole: 'Manhole',
    pole: 'Pole',
    hydrant: 'Hydrant',
    tree: 'Tree',
  },
} as const;
