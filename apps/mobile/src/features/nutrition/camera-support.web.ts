import { prepareZXingModule, purgeZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import { notify } from '@/components/ui/snackbar.store';
import { t } from '@/i18n';
import type * as Native from './camera-support';

const { uri } = Asset.fromModule(
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- how Metro names an asset
  require('zxing-wasm/reader/zxing_reader.wasm')
);

// Left to itself, the camera would fetch its decoder from a CDN.
const overrides = { locateFile: () => uri };

/** Loads the decoder ahead of a scan, so that scanning still works once the network has gone. */
export const loadDecoder: typeof Native.loadDecoder = () =>
  void prepareZXingModule({ overrides, fireImmediately: true }).catch(() => {
    purgeZXingModule();
    prepareZXingModule({ overrides });
  });

/** A page cannot open the browser's settings, only say where they are. */
export const openCameraSettings: typeof Native.openCameraSettings = () =>
  notify(t('nutrition.scan.browserSettings'));
