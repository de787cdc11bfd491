import type { RestSound } from '@rackmates/mobile/src/services/restSound/restSound';
import { createDevState } from '../devState';

const chimes = createDevState('restSound', { played: 0 });

let audio: AudioContext | undefined;

function beep() {
  audio ??= new AudioContext();
  const [tone, volume] = [new OscillatorNode(audio, { frequency: 880 }), new GainNode(audio, { gain: 0.2 })];
  volume.gain.setTargetAtTime(0, audio.currentTime, 0.12);
  tone.connect(volume).connect(audio.destination);
  tone.start();
  tone.stop(audio.currentTime + 0.6);
}

export const browserRestSound: RestSound = {
  play() {
    chimes.change({ played: chimes.get().played + 1 });
    // A browser makes no sound on a page that has not been touched since it loaded.
    if (navigator.userActivation.hasBeenActive) beep();
  },
};
