export type HapticCue = 'key' | 'set' | 'record' | 'restOver' | 'cheer' | 'refusal';

export interface Haptics {
  play(cue: HapticCue): void;
}
