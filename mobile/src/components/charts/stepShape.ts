import { scaleLinear } from 'd3-scale';
import { area, curveStepAfter, line } from 'd3-shape';

export interface StepPoint {
  at: number;
  value: number;
}

interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Fits rising points, oldest first, into a frame. A single point sits in its middle. */
export function stepShape(points: readonly StepPoint[], { left, right, top, bottom }: Frame) {
  const extent = (of: keyof StepPoint) => [points[0]?.[of] ?? 0, points.at(-1)?.[of] ?? 0];
  const x = scaleLinear(extent('at'), [left, right]);
  const y = scaleLinear(extent('value'), [bottom, top]);
  const dots = points.map(({ at, value }): [number, number] => [x(at), y(value)]);
  // A record stands until it is beaten, so the line runs on to the edge.
  const path = [...dots, ...dots.slice(-1).map(([, level]): [number, number] => [right, level])];
  return {
    x,
    y,
    dots,
    line: line().curve(curveStepAfter)(path) ?? '',
    areaDownTo: (floor: number) => area().curve(curveStepAfter).y0(floor)(path) ?? '',
  };
}
