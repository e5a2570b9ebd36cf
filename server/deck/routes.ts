import type { Routes } from '../http/route-types';

export const deckRoutes: Routes = () => undefined;
