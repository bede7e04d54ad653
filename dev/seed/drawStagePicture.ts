import { encode } from 'jpeg-js';
import clamp from 'lodash/clamp';

type Color = [red: number, green: number, blue: number];

/** Positions are fractions of the picture's width. */
export interface StageScene {
  curtainColor: Color;
  lightColor: Color;
  actorPositions: number[];
}

const FLOOR_Y = 0.74;
const FEET_Y = 0.85;

/** 1 inside a shape and 0 outside it, fading over `softness`. */
function getCoverage(distance: number, softness: number): number {
  return clamp(0.5 - distance / softness, 0, 1);
}

/** `x` is relative to the actor, and both axes are in picture heights. */
function getSpotlight(x: number, y: number): number {
  const beam = getCoverage(Math.abs(x) - 0.03 - 0.23 * y, 0.04);
  const pool = getCoverage(Math.hypot(x / 0.23, (y - FEET_Y) / 0.06) - 1, 0.2);
  return Math.max(y < FEET_Y ? beam * (0.6 - 0.35 * y) : 0, 0.85 * pool);
}

function getSilhouette(x: number, y: number): number {
  const head = Math.hypot(x, y - 0.47) - 0.036;
  const torso = Math.hypot(x, y - clamp(y, 0.572, 0.65)) - 0.055;
  const legs =
    Math.hypot(Math.abs(x) - 0.024, y - clamp(y, 0.65, FEET_Y)) - 0.019;
  return getCoverage(Math.min(head, torso, legs), 0.003);
}

/** Draws actors in spotlights before a curtain, as a JPEG. */
export function drawStagePicture(
  { curtainColor, lightColor, actorPositions }: StageScene,
  width: number,
  height: number,
): Buffer {
  const data = Buffer.alloc(4 * width * height, 255);
  for (let index = 0; index < width * height; index++) {
    const x = (index % width) / height;
    const y = Math.floor(index / width) / height;
    const offsets = actorPositions.map(
      position => x - (position * width) / height,
    );
    const light = Math.max(...offsets.map(offset => getSpotlight(offset, y)));
    const shadow = Math.max(...offsets.map(offset => getSilhouette(offset, y)));
    const folds = 0.7 + 0.25 * Math.sin(55 * x + Math.sin(17 * x));
    const shade = y < FLOOR_Y ? folds * (0.45 + y) : 0.2;
    curtainColor.forEach((curtain, channel) => {
      const value =
        curtain * shade * (1 - light) + (lightColor[channel] ?? 0) * light;
      data[4 * index + channel] = value * (1 - 0.92 * shadow);
    });
  }
  return encode({ data, width, height }, 88).data;
}
