export const map = {
  noProjects: 'No project to show',
  noProjectsHint: 'The map shows a project with your live position. Create or import one first.',
  create: 'Create a project',
  chooseProject: 'Choose a project',
  locate: 'Go to my position',
  prompt: 'Tap a point, or choose one from the list',
  noPoints: 'This project has no points yet',
  point: 'Point {{pointId}}',
  way: 'Bearing {{bearing}} · {{follows}}',
  clear: 'Clear the point',
  stakeOut: 'Stake out',
} as const;
