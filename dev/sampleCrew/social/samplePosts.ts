import type { SampleName } from '../people';
import type { Scene } from './pictures/selfie';

export interface SamplePost extends Scene {
  author: SampleName;
  /** It goes on the author's latest workout of this name. */
  workoutName: 'Push' | 'Pull' | 'Legs';
  caption: string;
  likes: SampleName[];
  comments: [SampleName, string][];
}

export const SAMPLE_POSTS: SamplePost[] = [
  {
    author: 'omar',
    workoutName: 'Legs',
    pose: 'squat',
    light: 'night',
    caption: 'Three plates at last.',
    likes: ['noor', 'ines', 'theo', 'mika'],
    comments: [
      ['theo', 'Depth or it didn’t happen'],
      ['ines', 'I was there. It happened 👏'],
    ],
  },
  {
    author: 'ines',
    workoutName: 'Pull',
    pose: 'mirror',
    light: 'sunrise',
    caption: 'Had the whole rack to myself.',
    likes: ['theo', 'mika', 'lou'],
    comments: [['mika', 'That light though']],
  },
  {
    author: 'theo',
    workoutName: 'Push',
    pose: 'flex',
    light: 'dusk',
    caption: 'Said I’d take it easy today. Did not take it easy.',
    likes: ['noor', 'omar'],
    comments: [
      ['omar', 'Leave some volume for the rest of us'],
      ['theo', 'No 😤'],
    ],
  },
  {
    author: 'mika',
    workoutName: 'Push',
    pose: 'press',
    light: 'noon',
    caption: 'Overhead press finally moved. Only took all winter.',
    likes: ['noor', 'ines', 'theo', 'omar', 'lou'],
    comments: [['noor', 'Huge! 🚀']],
  },
  {
    author: 'lou',
    workoutName: 'Pull',
    pose: 'curl',
    light: 'night',
    caption: 'Once a week still counts.',
    likes: ['ines', 'mika', 'omar'],
    comments: [['ines', 'It absolutely counts']],
  },
  {
    author: 'noor',
    workoutName: 'Push',
    pose: 'mirror',
    light: 'noon',
    caption: 'Bench felt light for once.',
    likes: ['ines', 'theo', 'omar'],
    comments: [['theo', 'Then it’s time for more plates']],
  },
  {
    author: 'ines',
    workoutName: 'Legs',
    pose: 'squat',
    light: 'dusk',
    caption: 'Taking the lift home.',
    likes: ['noor', 'lou'],
    comments: [],
  },
];
