import type { Routes } from '../http/route-types';

export const catalogRoutes: Routes = () => undefined;
