import { Asset } from 'expo-asset';
import { TONE_FILES } from './tone-files';
import type * as Native from './tones';

// expo-audio's web player drops the promise with which a browser refuses to play.
let element: HTMLAudioElement | undefined;

export const playTone: typeof Native.playTone = async name => {
  element ??= new Audio();
  element.src = Asset.fromModule(TONE_FILES[name]).uri;
  await element.play();
};

export const stopTones: typeof Native.stopTones = async () => element?.pause();
