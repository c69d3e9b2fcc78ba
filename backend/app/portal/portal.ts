import type { Runtime } from '../db/runtime';
import { createAccounts, type PortalAccounts } from './accounts/accounts';
import { createActivity, type PortalActivity } from './activity';
import { createPayments, type PortalPayments } from './payments';
import { createPlans, type PortalPlans } from './plans';
import { createResults, type PortalResults } from './results';

/** Everything that the backend asks of a running portal. */
export interface Portal {
  accounts: PortalAccounts;
  payments: PortalPayments;
  plans: PortalPlans;
  results: PortalResults;
  activity: PortalActivity;
}

export const createBuiltInPortal = (runtime: Runtime): Portal => ({
  accounts: createAccounts(runtime),
  payments: createPayments(runtime),
  plans: createPlans(runtime),
  results: createResults(runtime),
  activity: createActivity(runtime),
});
