import { openSettings } from 'expo-linking';

/** A phone decodes barcodes by itself. */
export const loadDecoder = async () => true;

export const openCameraSettings = (): void => void openSettings();
