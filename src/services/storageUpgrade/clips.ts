import { rowAt } from './steps';

export const CLIP_STEPS = [
  rowAt('member/pendingClips', ({ wishes }) => ({ 'member/pendingClips': { changes: wishes } })),
];
