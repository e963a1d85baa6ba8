import 'expo-sqlite/localStorage/install';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import './browser.css';
import { DevApp } from './DevApp';
import { createDevEnvironment } from './devEnvironment';

const environment = createDevEnvironment();

registerRootComponent(() => createElement(DevApp, { environment }));
