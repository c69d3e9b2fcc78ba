import type { Routes } from '../../http/routes';

export const memberRoutes: Routes = async () => undefined;
