import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import chime from '../../../assets/rest-over.wav';
import type { RestSound } from './restSound';

let player: AudioPlayer | undefined;

async function playChime() {
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  player ??= createAudioPlayer(chime);
  await player.seekTo(0);
  player.play();
}

export const deviceRestSound: RestSound = {
  // The phone refuses during a call, and the haptic still comes.
  play: () => void playChime().catch(() => undefined),
};
