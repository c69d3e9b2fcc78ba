export const MAX_DISTANCES_A_RACE = 100;
