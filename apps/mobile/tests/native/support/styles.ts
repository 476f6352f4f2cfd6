// Stands in for global.css, so that screens render through NativeWind's real phone runtime.
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(
  cssToReactNativeRuntime(process.env.NATIVE_CSS, {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16
  })
);
