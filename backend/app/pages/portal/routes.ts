import type { Routes } from '../../http/routes';

export const portalPages: Routes = async () => undefined;
