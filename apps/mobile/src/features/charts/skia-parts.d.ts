export { Skia, SkiaPictureView } from '@shopify/react-native-skia/lib/module';
