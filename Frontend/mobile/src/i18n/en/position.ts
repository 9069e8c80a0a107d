export const position = {
  title: 'Position',
  named: 'Position: {{status}}',
  accuracy: '±{{value}} {{unit}}',
  unknownAccuracy: 'accuracy unknown',
  unknownPill: 'Accuracy unknown',
  length: '{{value}} {{unit}}',
  seconds: '{{value}} s',
  minutes: '{{value}} min',
  allow: 'Use my position',
  openSettings: 'Open settings',
  status: {
    'not-asked': {
      label: 'Show position',
      hint: 'Allow location to see where you stand and to store positions.',
    },
    denied: {
      label: 'Location denied',
      hint: 'Stakeout and the live position need your location. Allow it in settings.',
    },
    'switched-off': {
      label: 'Location is off',
      hint: 'Switch on location on this device. The position then appears by itself.',
    },
    waiting: {
      label: 'Finding position…',
      hint: 'Waiting for a position. A clear view of the sky helps.',
    },
    live: { label: 'Live', hint: 'The position is live.' },
    stale: {
      label: 'Fix {{age}} old',
      hint: 'The last fix is {{age}} old. Nothing can be stored until a new one arrives.',
    },
    'no-shift': {
      label: 'No datum shift',
      hint: "No datum shift links this project's coordinate system to GNSS here, so there is no position. You can still draw.",
    },
    'outside-area': {
      label: 'Outside the area',
      hint: "You are outside the area of this project's coordinate system. Check that this is the right project.",
    },
  },
  outsideShift:
    "You are outside the area of this project's datum shift, so the accuracy is unknown. Choose a shift for this place.",
  parts: {
    fixOnly: 'Receiver {{fix}}.',
    both: 'Receiver {{fix}}, datum shift {{shift}}.',
  },
  poor: {
    title: 'Store a poor position?',
    message: 'Accuracy is worse than {{limit}} m. {{parts}}',
    unknown: 'The accuracy is unknown, so it counts as worse than {{limit}} m. {{parts}}',
    confirm: 'Store anyway',
  },
  browserSettings: {
    title: 'Allow location in the browser',
    message:
      'Tap the icon beside the address, open the site settings and allow Location. Browsers give a position only over HTTPS or on localhost.',
  },
  details: {
    east: 'East',
    north: 'North',
    height: 'Height ({{system}})',
    accuracy: 'Accuracy',
    receiver: 'Receiver alone',
    source: 'Source',
    system: 'Coordinate system',
    wgs84: 'WGS 84',
    wgs84Value: '{{latitude}}°, {{longitude}}°',
  },
  heightSystems: {
    ellipsoidal: 'ellipsoidal',
    'sea-level': 'sea level',
    project: 'project',
    unstated: 'system unstated',
  },
  sources: {
    phone: 'This phone',
    browser: 'This browser',
    'mock-location': 'Another app (mock location)',
  },
  shift: {
    title: 'Datum shift',
    none: 'None needed',
    stored: 'Datum shift: {{name}}, {{accuracy}}',
    value: '{{name}}, {{accuracy}}',
    detail: '{{accuracy}} · {{area}}',
    offered: 'Datum shifts for this place',
    change: 'Change the datum shift?',
    changeHint:
      'Your position moves by {{distance}} on the drawing. Points already stored stay where they are.',
    confirm: 'Change shift',
  },
  measure: {
    action: 'Measure here',
    layer: 'Measured points',
    stored: 'Point {{pointId}} stored, {{accuracy}}',
  },
} as const;
