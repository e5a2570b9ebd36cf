import type { Routes } from '../http/route-types';

export const privacyRoutes: Routes = () => undefined;
