import type { Runtime } from '../db/runtime';
import { createAccounts, type PortalAccounts } from './accounts/accounts';
import { createPayments, type PortalPayments } from './payments';

/** Everything that the backend asks of a running portal. */
export interface Portal {
  accounts: PortalAccounts;
  payments: PortalPayments;
}

export const createBuiltInPortal = (runtime: Runtime): Portal => ({
  accounts: createAccounts(runtime),
  payments: createPayments(runtime),
});
