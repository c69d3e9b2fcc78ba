import type { Routes } from '../../http/routes';

export const portalCallRoutes: Routes = async () => undefined;
