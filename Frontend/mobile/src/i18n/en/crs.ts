export const crs = {} as const;
