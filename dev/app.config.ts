// Expo transpiles only this file; tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';

import type {ExpoConfig} from 'expo/config';

import {baseConfig} from '@bhunadi/mobile/app.config';

const config: ExpoConfig = {...baseConfig, platforms: ['android', 'web']};

export default config;
