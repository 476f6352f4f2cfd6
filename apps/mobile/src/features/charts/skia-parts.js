// Skia's index would add its React renderer to the bundle, which still pictures
// don't need. Phones need its source, as the native view is generated from the
// types there. That source fails our type check, hence the declarations beside this.
import '@shopify/react-native-skia/src/skia/NativeSetup';

export { Skia } from '@shopify/react-native-skia/src/skia/Skia';
export { SkiaPictureView } from '@shopify/react-native-skia/src/views/SkiaPictureView';
