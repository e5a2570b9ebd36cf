export { secondaryScreens as laterScreens } from './secondaryScreens';

/** A phone already has every screen. A browser fetches these once it shows the first. */
export async function fetchLaterScreens(): Promise<void> {}
