export const MEMBERSHIP_STAGES = ['regular', 'silver', 'gold', 'platinum'] as const;
export type MembershipStage = (typeof MEMBERSHIP_STAGES)[number];

export const CLIP_SOURCES = ['app', 'portal_plan'] as const;
export type ClipSource = (typeof CLIP_SOURCES)[number];
export const MAX_CLIPS = 500;

export const TEAM_REQUEST_STATUSES = ['requested', 'accepted', 'declined'] as const;

const STAGE_THRESHOLDS: Record<MembershipStage, number> = {
  regular: 0,
  silver: 100,
  gold: 300,
  platinum: 1000,
};
const YEN_PER_REWARD_POINT = 100;

export const mileagePointsFor = (finishedKm: number): number => Math.floor(finishedKm);
export const rewardPointsFor = (paidYen: number): number => Math.floor(paidYen / YEN_PER_REWARD_POINT);

export const stageFor = (mileagePoints: number): MembershipStage =>
  MEMBERSHIP_STAGES.findLast((stage) => mileagePoints >= STAGE_THRESHOLDS[stage]) ?? 'regular';
