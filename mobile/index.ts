import './utils/withoutEval';

import { registerRootComponent } from 'expo';

import { App } from './App';

registerRootComponent(App);
