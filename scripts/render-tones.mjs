// Writes the timers' tones into apps/mobile/assets/sounds, as 16-bit mono WAV.
import { writeFileSync } from 'node:fs';

const sounds = new URL('../apps/mobile/assets/sounds/', import.meta.url);
const RATE = 22_050;

// Each note is [hertz, seconds]. Work rises and rest falls, to be told apart unseen.
const TONES = {
  count: [[880, 0.12]],
  work: [
    [880, 0.1],
    [1320, 0.3]
  ],
  rest: [
    [880, 0.1],
    [587, 0.3]
  ],
  end: [
    [880, 0.14],
    [1109, 0.14],
    [1320, 0.42]
  ]
};

function samplesOf([hertz, seconds]) {
  return Array.from({ length: Math.round(seconds * RATE) }, (_, index) => {
    const time = index / RATE;
    // A note that starts or stops at full height clicks.
    const fade = Math.min(1, time / 0.005, (seconds - time) / (seconds / 2));
    return Math.round(24_000 * fade * Math.sin(2 * Math.PI * hertz * time));
  });
}

function wavOf(samples) {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF');
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // the size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28); // bytes a second
  file.writeUInt16LE(2, 32); // bytes a sample
  file.writeUInt16LE(16, 34); // bits a sample
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, 44 + index * 2));
  return file;
}

for (const [name, notes] of Object.entries(TONES)) {
  writeFileSync(
    new URL(`${name}.wav`, sounds),
    wavOf(notes.flatMap(samplesOf))
  );
}
