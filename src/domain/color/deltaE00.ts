import { getChroma, type Lab } from './lab';

const RADIANS_PER_DEGREE = Math.PI / 180;
const CHROMA_PIVOT = 25 ** 7;

function getHueDegrees(a: number, b: number): number {
  const degrees = Math.atan2(b, a) / RADIANS_PER_DEGREE;
  return degrees < 0 ? degrees + 360 : degrees;
}

function getChromaWeight(chroma: number): number {
  const power = chroma ** 7;
  return Math.sqrt(power / (power + CHROMA_PIVOT));
}

/** Returns the lightness weighting function S_L. It increases with |meanLightness - 50|. */
export function getLightnessScale(meanLightness: number): number {
  const squaredOffset = (meanLightness - 50) * (meanLightness - 50);
  return 1 + (0.015 * squaredOffset) / Math.sqrt(20 + squaredOffset);
}

/** Returns the CIEDE2000 difference with kL = kC = kH = 1, after Sharma, Wu and Dalal (2005). */
export function deltaE00(x: Lab, y: Lab): number {
  const aScale = 1.5 - 0.5 * getChromaWeight((getChroma(x) + getChroma(y)) / 2);
  const a1 = x.a * aScale;
  const a2 = y.a * aScale;
  const chroma1 = Math.sqrt(a1 * a1 + x.b * x.b);
  const chroma2 = Math.sqrt(a2 * a2 + y.b * y.b);
  const meanChroma = (chroma1 + chroma2) / 2;

  // With zero chroma the hue term is zero, so an achromatic color needs no special case.
  const hue1 = getHueDegrees(a1, x.b);
  const hue2 = getHueDegrees(a2, y.b);
  let hueDifference = hue2 - hue1;
  let meanHue = (hue1 + hue2) / 2;
  if (Math.abs(hueDifference) > 180) {
    hueDifference += hueDifference > 0 ? -360 : 360;
    meanHue += meanHue < 180 ? 180 : -180;
  }

  const hueWeight =
    1 -
    0.17 * Math.cos((meanHue - 30) * RADIANS_PER_DEGREE) +
    0.24 * Math.cos(2 * meanHue * RADIANS_PER_DEGREE) +
    0.32 * Math.cos((3 * meanHue + 6) * RADIANS_PER_DEGREE) -
    0.2 * Math.cos((4 * meanHue - 63) * RADIANS_PER_DEGREE);
  const blueOffset = (meanHue - 275) / 25;
  const rotationDegrees = 60 * Math.exp(-blueOffset * blueOffset);
  const rotation =
    -2 * getChromaWeight(meanChroma) * Math.sin(rotationDegrees * RADIANS_PER_DEGREE);

  const lightnessTerm = (y.l - x.l) / getLightnessScale((x.l + y.l) / 2);
  const chromaTerm = (chroma2 - chroma1) / (1 + 0.045 * meanChroma);
  const hueTerm =
    (2 * Math.sqrt(chroma1 * chroma2) * Math.sin((hueDifference / 2) * RADIANS_PER_DEGREE)) /
    (1 + 0.015 * meanChroma * hueWeight);

  return Math.sqrt(
    lightnessTerm * lightnessTerm +
      chromaTerm * chromaTerm +
      hueTerm * hueTerm +
      rotation * chromaTerm * hueTerm,
  );
}
