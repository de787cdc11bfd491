import { barbell, dumbbell } from './gym';
import { circle, faded, line, mirrored, placed, rect, repeated, shape } from './shapes';

const INK = '#1c1420';
const FRINGE = 'M-25 -2Q-29 -32 0 -32Q29 -32 25 -2Q19 -13 9 -19Q-10 -11 -25 -2Z';
const CROP = 'M-25 -3Q-28 -34 0 -34Q28 -34 25 -3L20 -16Q0 -22 -20 -16Z';

/** Each style gives what lies behind the face and what lies over it. */
const HAIR = {
  bun: (fill: string) => [circle(0, -37, 12, fill), shape(FRINGE, fill)],
  ponytail: (fill: string) => [
    shape('M14 -28Q48 -38 44 0Q42 22 50 34Q24 28 26 -4Z', fill),
    shape(FRINGE, fill),
  ],
  bob: (fill: string) => [
    shape('M-31 24Q-38 -35 0 -35Q38 -35 31 24Q0 30 -31 24Z', fill),
    shape(FRINGE, fill),
  ],
  curls: (fill: string) => [
    repeated(7, (curl) => placed(`rotate(${curl * 28 - 84})`, circle(0, -28, 12, fill))),
    shape(CROP, fill),
  ],
  beard: (fill: string) => [
    '',
    shape(CROP, fill) + shape('M-24 2Q-25 34 0 35Q25 34 24 2Q19 12 0 8Q-19 12 -24 2Z', fill),
  ],
};

export interface Look {
  skin: string;
  hair: string;
  style: keyof typeof HAIR;
  top: string;
}

function head({ skin, hair, style }: Look) {
  const [behind = '', over = ''] = HAIR[style](hair);
  return placed(
    'translate(0 -46) rotate(-4)',
    behind,
    mirrored(circle(24, 3, 5, skin)),
    rect(-24, -28, 48, 57, skin, 23),
    over,
    mirrored(
      circle(9, -1, 2.5, INK),
      line('M5 -8Q10 -10.5 14 -8', hair, 2),
      faded(0.2, circle(15, 7, 4, '#f43f5e')),
    ),
    faded(0.25, line('M-2 6Q0 8 2 6', INK, 1.5)),
    shape('M-9 13Q0 14.5 9 13Q7 22 0 22Q-7 22 -9 13Z', '#fff'),
  );
}

const torso = ({ skin, top }: Look) =>
  [
    shape('M-10 -24V-14Q-20 -6 -42 -2L-32 100H32L42 -2Q20 -6 10 -14V-24Z', skin),
    faded(0.15, shape('M-10 -22V-14Q0 -6 10 -14V-22Z', INK)),
    shape('M-29 -7L-19 -10Q-15 16 0 16Q15 16 19 -10L29 -7Q28 22 40 32L34 102H-34L-40 32Q-28 22 -29 -7Z', top),
    faded(0.14, shape('M40 32L34 102H14Q32 70 31 22Z', INK)),
    faded(0.85, placed('translate(0 44) scale(0.45)', dumbbell('#fff'))),
    shape('M-35 100H35L42 150H-42Z', INK),
  ].join('');

const flexedArm = (skin: string) =>
  line('M42 11L88 14', skin, 26) +
  circle(64, 3, 16, skin) +
  line('M91 13L88 -32', skin, 20) +
  circle(84, -41, 13, skin);

const phone = () =>
  rect(-13, -24, 26, 48, '#f8fafc', 6) +
  rect(-10, -21, 11, 12, '#334155', 3) +
  faded(0.5, circle(5, -16, 9, '#fff'));

/** Each pose gives the arms, and whatever they hold, about the top of the chest. */
const POSES = {
  flex: (skin: string) => mirrored(flexedArm(skin)),
  mirror: (skin: string) =>
    flexedArm(skin) +
    line('M-42 11L-66 52', skin, 25) +
    line('M-67 53L-64 2', skin, 19) +
    placed('translate(-62 -22) rotate(6)', phone(), rect(-16, 2, 22, 24, skin, 9)),
  press: (skin: string) =>
    mirrored(line('M42 9L64 -42', skin, 25), line('M64 -42L66 -100', skin, 19)) +
    placed('translate(0 -108)', barbell(), mirrored(circle(66, 0, 11.5, skin))),
  curl: (skin: string) =>
    mirrored(line('M42 11L60 58', skin, 25), line('M61 59L82 20', skin, 19)) +
    mirrored(placed('translate(85 12) rotate(18) scale(1.15)', dumbbell(INK), circle(0, 0, 10, skin))),
  squat: (skin: string) =>
    mirrored(
      placed('translate(0 -14)', circle(80, 0, 11.5, skin)),
      line('M42 11L70 42', skin, 25),
      line('M72 42L80 -6', skin, 19),
    ),
};
export type Pose = keyof typeof POSES;

export const lifter = (look: Look, pose: Pose) =>
  (pose === 'squat' ? placed('translate(0 -14)', barbell()) : '') +
  torso(look) +
  head(look) +
  POSES[pose](look.skin);
