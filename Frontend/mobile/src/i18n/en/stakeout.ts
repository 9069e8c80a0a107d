export const stakeout = {} as const;
