import { circle, faded, line, mirrored, placed, rect, repeated, shape } from './shapes';

export const LIGHTS = {
  sunrise: { wall: '#3b1d4a', shade: '#1c1030', skyTop: '#f0598a', skyLow: '#ffd27a', sun: '#fff4cf' },
  noon: { wall: '#0f4c5c', shade: '#082a36', skyTop: '#38bdf8', skyLow: '#d6f7f0', sun: '#fffbe0' },
  dusk: { wall: '#4a2018', shade: '#24100f', skyTop: '#d9480f', skyLow: '#fcc419', sun: '#fff3bf' },
  night: { wall: '#1e2a6e', shade: '#0d1238', skyTop: '#4c2fc9', skyLow: '#e879f9', sun: '#fdf4ff' },
};
type Light = (typeof LIGHTS)[keyof typeof LIGHTS];

const STEEL = '#cbd5e1';
const SKYLINE = [46, 70, 38, 88, 56, 30, 64, 42, 80, 52, 34, 72, 48];

export const barbell = () =>
  rect(-168, -3, 336, 6, STEEL, 3) +
  mirrored(
    rect(98, -8, 7, 16, STEEL, 2),
    rect(106, -42, 14, 84, '#ef4444', 5),
    rect(121, -42, 13, 84, '#3b82f6', 5),
    rect(135, -32, 11, 64, '#facc15', 4),
    faded(0.25, rect(109, -37, 3, 74, '#fff', 2), rect(124, -37, 3, 74, '#fff', 2)),
    rect(147, -7, 6, 14, '#0f172a', 2),
  );

export const dumbbell = (fill: string) =>
  rect(-16, -2.5, 32, 5, STEEL, 2) + mirrored(rect(12, -15, 10, 30, fill, 4), rect(22, -11, 7, 22, fill, 3));

const kettlebell = (fill: string) =>
  line('M-9 -20Q-13 -39 0 -39Q13 -39 9 -20', fill, 5) + circle(0, -13, 15, fill);

function cityWindow(light: Light) {
  const towers = SKYLINE.map((height, index) =>
    rect(70 + index * 20, 205 - height, 20.5, height, light.wall),
  );
  return [
    `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${light.skyTop}"/><stop offset="0.85" stop-color="${light.skyLow}"/></linearGradient>`,
    rect(70, 24, 260, 181, 'url(#sky)', 6),
    repeated(3, (ring) => faded(0.16, circle(200, 120, 88 - ring * 18, light.sun))),
    circle(284, 62, 15, light.sun),
    faded(0.72, ...towers),
    line('M157 24V205M243 24V205M70 24H330V205H70Z', light.shade, 4),
  ].join('');
}

/** A weights room with a view, 400 by 300. */
export const gym = (light: Light) =>
  [
    rect(0, 0, 400, 300, light.wall),
    faded(
      0.3,
      repeated(14, (row) => rect(0, row * 18, 400, 1, light.shade)),
    ),
    cityWindow(light),
    rect(0, 244, 400, 56, light.shade),
    faded(0.14, shape('M70 207H330L410 300H-10Z', light.skyLow)),
    line('M12 250V138M56 250V138', light.shade, 5),
    repeated(3, (shelf) => placed(`translate(34 ${154 + shelf * 34}) scale(0.8)`, dumbbell(light.skyTop))),
    placed(
      'translate(366 92)',
      circle(0, 0, 23, light.shade),
      circle(0, 0, 16, light.skyTop),
      circle(0, 0, 4, light.shade),
    ),
    placed(
      'translate(366 146)',
      circle(0, 0, 18, light.shade),
      circle(0, 0, 12, light.skyLow),
      circle(0, 0, 4, light.shade),
    ),
    placed('translate(372 266)', kettlebell(light.skyTop)),
    placed('translate(340 272) scale(0.75)', kettlebell(light.skyLow)),
  ].join('');
