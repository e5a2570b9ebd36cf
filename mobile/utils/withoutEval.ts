import * as z from 'zod';

// The page's security policy forbids `eval`, and would report zod for trying it.
z.config({ jitless: true });
