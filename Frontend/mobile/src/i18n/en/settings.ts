export const settings = {
  units: {
    title: 'Units',
    label: 'Unit for new projects',
    hint: 'A project keeps the unit it was made with. One made from a file starts in its system’s unit.',
    own: 'The coordinate system’s own',
    m: 'Metres (m)',
    ft: 'Feet (ft)',
  },
  tolerance: {
    title: 'Stakeout',
    label: 'Tolerance',
    choice: '{{value}} {{unit}}',
    both: '{{metres}} m ({{feet}} ft)',
    explanation:
      'You are on point within this distance of the target. It shows green only when your position is that accurate too.',
    other: 'Type another tolerance',
    positive: 'The tolerance must be greater than 0.',
  },
} as const;
