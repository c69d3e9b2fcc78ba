/** The same in both schemes: a scanner wants black on white, and a stamp is ink on paper. */
export const PASS_COLORS = { paper: '#FFFFFF', ink: '#000000' };

export const STAMP_COLORS = { paper: '#FBF5E6', edge: '#E2D5B5', seal: '#D8432A', ink: '#1A1410' };
