import { every } from './steps';

export const RECORD_STEPS = [every('record', (record) => ({ ...record, rank: null }))];
