export const snapping = {} as const;
