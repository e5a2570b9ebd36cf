import { buildWebIfChanged } from './support/web-build';

await buildWebIfChanged();
