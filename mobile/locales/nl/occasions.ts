import type { occasions as english } from '../en/occasions';

export const occasions: typeof english = {};
