import type { Runtime } from '../db/runtime';

export type PortalPayments = object;

export const createPayments = (_runtime: Runtime): PortalPayments => ({});
