import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheetInternal,
  type BottomSheetBackdropProps
} from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren
} from 'react';
import {
  BackHandler,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme/use-palette.hook';

const WIDEST = 672;

cssInterop(BottomSheetTextInput, { className: 'style' });

/** A text input that, inside a sheet, keeps the sheet above the keyboard. */
export function SheetAwareInput(props: TextInputProps) {
  return useBottomSheetInternal(true) ? (
    <BottomSheetTextInput {...props} />
  ) : (
    <TextInput {...props} />
  );
}

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

/** Slides up when mounted, and calls `onClose` when the user sends it away. */
export function SheetFrame({
  label,
  onClose,
  children
}: PropsWithChildren<{ label: string; onClose: () => void }>) {
  const sheet = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const palette = usePalette();
  const close = useEffectEvent(onClose);

  useEffect(() => {
    isMounted.current = true;
    sheet.current?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      isMounted.current = false;
      back.remove();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // Unmounting dismisses it too, which must not close the sheet that follows.
      onDismiss={() => isMounted.current && onClose()}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      style={{ marginHorizontal: Math.max(0, (width - WIDEST) / 2) }}
      backgroundStyle={{ backgroundColor: palette.surface, borderRadius: 20 }}
      handleIndicatorStyle={{ backgroundColor: palette.outline }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          aria-label={label}
          style={{ paddingBottom: insets.bottom }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export { BottomSheetModalProvider as SheetLayer } from '@gorhom/bottom-sheet';
