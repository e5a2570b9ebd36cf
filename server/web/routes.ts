import type { Routes } from '../http/route-types';

export const webRoutes: Routes = () => undefined;
