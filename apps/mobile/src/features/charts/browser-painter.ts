import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { paintShapes, type Shape, type Size } from './shapes';

/**
 * Starts Skia in a browser. It paints in software, because Skia's own view
 * needs WebGL, which is slow to start and can be switched off.
 */
export async function startPainter(wasm: Blob) {
  const url = URL.createObjectURL(wasm);
  await LoadSkiaWeb({ locateFile: () => url });
  URL.revokeObjectURL(url);
  const skia = JsiSkApi(CanvasKit);

  return (element: HTMLCanvasElement, size: Size, shapes: Shape[]) => {
    element.width = Math.round(size.width * devicePixelRatio);
    element.height = Math.round(size.height * devicePixelRatio);
    const surface = CanvasKit.MakeSWCanvasSurface(element);
    if (!surface) return;
    const canvas = new JsiSkCanvas(CanvasKit, surface.getCanvas());
    canvas.scale(devicePixelRatio, devicePixelRatio);
    paintShapes(skia, canvas, shapes);
    surface.flush();
    surface.dispose();
  };
}
