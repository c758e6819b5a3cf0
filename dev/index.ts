import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitModule from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import type * as StartAppModule from './app/startApp';
import { showDesktopFrame } from './desktop/showDesktopFrame';

const MAX_PHONE_SHORT_SIDE = 500;

async function loadApp() {
  // Skia's modules read the CanvasKit global when they are imported.
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitModule).uri });
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo reports an `import()` after an `await` as a fatal unknown module.
  const { startApp }: typeof StartAppModule = require('./app/startApp');
  await startApp();
}

const isPhoneSized = Math.min(window.innerWidth, window.innerHeight) <= MAX_PHONE_SHORT_SIDE;

if (isPhoneSized || window.frameElement) void loadApp();
else showDesktopFrame();
