import { Fragment } from 'react';
import { Modal, ScrollView, TextInput, View } from 'react-native';
import { PaletteScope } from '@/theme/palette-scope';
import type * as Native from './sheet-frame';

export const SheetLayer = Fragment;

export const SheetAwareInput: typeof Native.SheetAwareInput = props => (
  <TextInput {...props} />
);

/** In a browser a sheet is a modal dialog, which traps focus and closes on Escape. */
export const SheetFrame: typeof Native.SheetFrame = ({
  label,
  onClose,
  footer,
  children
}) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    <PaletteScope className="flex-1 items-center justify-end">
      <View className="absolute inset-0 bg-veil" onPointerDown={onClose} />
      <View className="max-h-[92%] w-full max-w-2xl rounded-t-xl bg-surface pt-2">
        <ScrollView className="outline-none">{children}</ScrollView>
        {footer}
      </View>
    </PaletteScope>
  </Modal>
);
