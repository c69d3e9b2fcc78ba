import { every, rowAt } from './steps';

export const CLIP_STEPS = [
  rowAt('member/pendingClips', ({ wishes }) => ({ 'member/pendingClips': { changes: wishes } })),
  every('clip', (clip) => ({ ...clip, mark: null, distanceId: null, note: null, isWithdrawn: false })),
  every('teamRequest', (request) => ({ ...request, team: null })),
];
