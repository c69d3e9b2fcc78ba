import type { Routes } from '../../http/routes';

export const officePages: Routes = async () => undefined;
