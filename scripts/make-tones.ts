import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Tone, TONE_SECONDS } from '@/device/sounder';

const SAMPLE_RATE = 22_050;
const FADE_SECONDS = 0.012;

/** In hertz. A phone's speaker gives little below 500. */
const PITCH = { C5: 523, Eb5: 622, E5: 659, G5: 784, A5: 880, B5: 988, D6: 1175, F6: 1397 };

type Note = [pitch: keyof typeof PITCH, startSeconds: number, lengthSeconds: number];

interface Score {
  notes: Note[];
  /** The strength of each harmonic. High ones carry through cloth and over a television. */
  harmonics: number[];
  /** How fast a note dies away: 0 is a steady beep, 8 a short chime. */
  decay: number;
  peak: number;
}

/** Each differs in rhythm as well as pitch, so that it can be told apart from inside a pocket. */
const SCORES: Record<Tone, Score> = {
  urgent: {
    notes: [0.15, 0.85, 1.55].flatMap((start): Note[] => [
      ['A5', start, 0.13],
      ['D6', start + 0.16, 0.13],
      ['F6', start + 0.32, 0.22],
    ]),
    harmonics: [1, 0.7, 0.6, 0.3],
    decay: 0,
    peak: 0.95,
  },
  routine: {
    notes: [
      ['B5', 0.15, 0.9],
      ['G5', 0.65, 1.4],
    ],
    harmonics: [1, 0.5, 0.25],
    decay: 2.5,
    peak: 0.9,
  },
  warning: {
    notes: [
      ['A5', 0.05, 0.3],
      ['Eb5', 0.4, 0.3],
      ['C5', 0.75, 0.7],
    ],
    harmonics: [1, 0, 0.6, 0, 0.35],
    decay: 0.8,
    peak: 0.85,
  },
  soft: {
    notes: [
      ['E5', 0.02, 0.5],
      ['A5', 0.14, 0.7],
    ],
    harmonics: [1, 0.15],
    decay: 7,
    peak: 0.5,
  },
};

function noteAt(seconds: number, [pitch, start, length]: Note, { harmonics, decay }: Score) {
  const age = seconds - start;
  if (age < 0 || age > length) return 0;
  const fade = Math.min(1, age / FADE_SECONDS, (length - age) / FADE_SECONDS);
  const phase = 2 * Math.PI * PITCH[pitch] * age;
  const wave = harmonics.reduce((sum, level, i) => sum + level * Math.sin(phase * (i + 1)), 0);
  return wave * fade * Math.exp(-decay * age);
}

function render(score: Score, seconds: number) {
  const samples = Array.from({ length: seconds * SAMPLE_RATE }, (_, index) =>
    score.notes.reduce((sum, note) => sum + noteAt(index / SAMPLE_RATE, note, score), 0),
  );
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / loudest) * score.peak);
}

/** One channel of 16-bit PCM. */
function toWav(samples: number[]) {
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 0x7fff), 44 + index * 2));
  return wav;
}

for (const tone of Object.keys(SCORES) as Tone[]) {
  const file = path.join(__dirname, `../assets/sounds/${tone}.wav`);
  writeFileSync(file, toWav(render(SCORES[tone], TONE_SECONDS[tone])));
}
