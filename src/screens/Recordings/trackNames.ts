export const TRACK_NAMES = ['A', 'B'];

/** By position in a blind test's shuffled order. */
export const BLIND_NAMES = ['X', 'Y'];
