/** How long each tone in assets/sounds lasts, the pause before it repeats included. */
export const TONE_SECONDS = { urgent: 3, routine: 6, warning: 2, soft: 1 } as const;

export type Tone = keyof typeof TONE_SECONDS;
export type AlarmTone = Extract<Tone, 'urgent' | 'routine'>;

/** Sound and vibration that a muted ringer does not silence. */
export interface Sounder {
  /** Repeats a tone from its beginning, in place of any other. Rejects if it cannot be played. */
  ring(tone: AlarmTone): Promise<void>;
  silence(): void;
  /** Plays the warning tone once. */
  warn(): Promise<void>;
  /** The volume at which the tones play, from 0 to 1. */
  volume(): Promise<number>;
  setVolume(volume: number): Promise<void>;
}
