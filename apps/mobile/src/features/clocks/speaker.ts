import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import i18next from 'i18next';
import { buzz } from '@/lib/platform/haptics';
import type { Cue, CueScript } from './cues';
import { playTone, stopTones } from './tones';

// A missing voice or a refused speaker must not stop a timer, so all failures are dropped.
let audioMode: Promise<unknown> | undefined;
let turn = 0;

async function say(words: string) {
  Speech.speak(words, { language: i18next.language });
}

export async function giveCue({ tone, words }: Cue, script: CueScript) {
  if (tone === 'end') buzz('done');
  if (!script.sound && !script.voice) return;
  const myTurn = ++turn;
  audioMode ??= setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true
  });
  // Speech queues, so a long name would make the countdown late.
  await Promise.allSettled([audioMode, script.voice && Speech.stop()]);
  if (myTurn !== turn) return;
  await Promise.allSettled([
    script.sound && playTone(tone),
    script.voice && words && say(words)
  ]);
}

/** Cuts off the cue that is sounding, and any that is about to. */
export function silence() {
  turn++;
  if (audioMode) void Promise.allSettled([stopTones(), Speech.stop()]);
}
