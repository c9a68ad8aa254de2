// The entry point of the browser preview. CanvasKit must be loaded before any module imports Skia.
import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

void LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- defers evaluation within one bundle
  require('./browser/start');
});
