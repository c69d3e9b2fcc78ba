import type { Routes } from '../../http/routes';

export const entryRoutes: Routes = async () => undefined;
