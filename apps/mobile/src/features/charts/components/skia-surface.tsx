import { paintShapes, type Shape, type Size } from '../shapes';
import { Skia, SkiaPictureView } from '../skia-parts';

/** Whether charts must make do with words. On a phone, Skia is built in. */
export const useSkiaFailed = (): boolean => false;

function record(size: Size, shapes: Shape[]) {
  const recorder = Skia.PictureRecorder();
  const bounds = Skia.XYWHRect(0, 0, size.width, size.height);
  paintShapes(Skia, recorder.beginRecording(bounds), shapes);
  return recorder.finishRecordingAsPicture();
}

export function SkiaSurface({ size, shapes }: { size: Size; shapes: Shape[] }) {
  return <SkiaPictureView style={size} picture={record(size, shapes)} />;
}
