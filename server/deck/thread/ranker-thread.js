// On Node 20 a thread does not inherit the TypeScript loader. A release has main.ts built in this file's place.
import { register } from 'tsx/esm/api';

register();
await import('./main.ts');
