import sharp from 'sharp';
import type { SampleName } from '../../people';
import { gym, LIGHTS } from './gym';
import { lifter, type Look, type Pose } from './lifter';
import { placed } from './shapes';

const LOOKS: Record<SampleName, Look> = {
  noor: { skin: '#c98d62', hair: '#241612', style: 'bun', top: '#2563eb' },
  ines: { skin: '#e3a982', hair: '#5b2a17', style: 'ponytail', top: '#db2777' },
  theo: { skin: '#8a5638', hair: '#1b1210', style: 'curls', top: '#06b6d4' },
  omar: { skin: '#c48a5c', hair: '#201512', style: 'beard', top: '#f59e0b' },
  mika: { skin: '#f0c5a0', hair: '#191526', style: 'bob', top: '#8b5cf6' },
  lou: { skin: '#f5c9ae', hair: '#b4531f', style: 'curls', top: '#16a34a' },
};

export interface Scene {
  pose: Pose;
  light: keyof typeof LIGHTS;
}

/** A 1600 by 1200 JPEG of a sample lifter in the gym. */
export function drawSelfie(name: SampleName, { pose, light }: Scene): Promise<Buffer> {
  const picture = gym(LIGHTS[light]) + placed('translate(200 178) scale(1.1)', lifter(LOOKS[name], pose));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 400 300">${picture}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
