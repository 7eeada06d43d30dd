import { FIXED_AVATAR_COLORS } from './avatars.catalog.js';
import { darkenColor, lightenColor } from './colorMixing.js';
import {
  drawCheeks,
  drawCircle,
  drawDashedLine,
  drawEllipse,
  drawEyes,
  drawLine,
  drawMirrored,
  drawRectangle,
  drawShape,
  drawShoulders,
} from './portraitShapes.js';

const { ink, white, blush, mouth, beak, metal, screen, light } = FIXED_AVATAR_COLORS;

const drawFalconPortrait = ({ outfit, accent, skin }) => [
  drawShape('M13 100q2-22 16-32h42q14 10 16 32z', darkenColor(skin)),
  drawEllipse(50, 94, 21, 24, lightenColor(skin, 0.85)),
  drawShape(
    'M44 20q-4-5-2-9 5 1 8 5 2-6 8-7 1 6-2 11c15 2 22 14 22 28 0 17-12 26-28 26S22 65 22 48c0-14 7-26 22-28z',
    skin,
  ),
  drawShape(
    'M50 46c5-15 23-12 23 5 0 15-11 22-23 22s-23-7-23-22c0-17 18-20 23-5z',
    lightenColor(skin, 0.85),
  ),
  drawMirrored(
    drawLine('M32.5 39.5q6-3 11.5 0', darkenColor(skin), 2),
    drawEllipse(38.5, 47.5, 5.8, 6.6, beak),
  ),
  drawEyes(11.5, 47.5, 4.5),
  drawCheeks(15, 58),
  drawShape('M50 49q7 1 7.5 7Q55 63 50 68q-5-5-7.5-12 .5-6 7.5-7z', beak),
  drawShape('M45.5 61q4.5-3 9 0L50 69z', darkenColor(metal, 0.6)),
  drawLine('M30 73q20 11 40 0', outfit, 8),
  drawShape('M36 78h28L50 95z', outfit),
  drawCircle(50, 83, 4.5, accent),
];

const drawCamelPortrait = ({ outfit, accent, skin }) => [
  drawShape('M14 100q4-18 24-18h24q20 0 24 18z', skin),
  drawRectangle(37, 60, 26, 40, 8, darkenColor(skin, 0.1)),
  drawMirrored(
    drawShape('M32 36Q17 36 17 24q13-2 19 6z', skin),
    drawShape('M30 33q-8-1-9-6 7 0 11 4z', darkenColor(skin, 0.25)),
  ),
  drawEllipse(50, 42, 22, 22, skin),
  drawLine('M42 22v.1M50 19v3M58 22v.1', darkenColor(skin, 0.35), 11),
  drawEyes(10.5, 40, 3.5),
  drawMirrored(drawLine('M37 38l-3.5-2M38 36.5l-2-3', ink, 1.2)),
  drawCheeks(16.5, 47),
  drawEllipse(50, 60, 20, 14.5, lightenColor(skin)),
  drawLine('M42 53l3 2M58 53l-3 2', darkenColor(skin, 0.5), 2.4),
  drawShape('M39 62q11 3 22 0-3 8.5-11 8.5T39 62z', mouth),
  drawShape('M45.5 63.2h4.2v4h-4.2zM50.3 63.2h4.2v4h-4.2z', white),
  drawLine('M37 81q13 6 26 0', outfit, 8),
  drawDashedLine('M36 80.5q14 7 28 0', white, 2.5),
  drawShape('M38 85l3 8h-6zM50 87l3 9h-6zM62 85l3 8h-6z', accent),
];

const drawLeopardPortrait = ({ outfit, accent, skin }) => [
  drawShoulders(outfit),
  drawLine('M31 73q19 13 38 0', darkenColor(outfit), 9),
  drawLine('M44 83v10M56 83v10', accent, 2),
  drawMirrored(drawCircle(29, 27, 9.5, skin), drawCircle(29.5, 27.5, 5.2, darkenColor(skin, 0.55))),
  drawEllipse(50, 49, 28, 25, skin),
  drawMirrored(
    drawLine(
      'M43 30a2.5 2.5 0 1 0 1 4M33 37l1-1M28 45a2.5 2.5 0 1 0 1 4M28 57h1M33 64h.5M50 28v1M50 37v1',
      darkenColor(skin, 0.7),
      2.2,
    ),
  ),
  drawEyes(11, 47, 4),
  drawCheeks(16.5, 56),
  drawEllipse(50, 61, 12.5, 9.5, lightenColor(skin, 0.85)),
  drawEllipse(50, 64.5, 3, 3.2, blush),
  drawShape('M45.5 54.5q4.5-2 9 0-1 4-4.5 5-3.5-1-4.5-5z', mouth),
  drawLine('M43 61.5q4 4 7-1.5 3 5.5 7 1.5', ink, 1.4),
];

const drawRobotPortrait = ({ outfit, accent, skin }) => [
  drawRectangle(42, 66, 16, 12, 2, darkenColor(metal, 0.3)),
  drawRectangle(21, 76, 58, 36, 15, outfit),
  drawCircle(50, 89, 7, skin),
  drawCircle(50, 89, 4.2, accent),
  drawLine('M50 25V15', darkenColor(metal, 0.3), 2.5),
  drawCircle(50, 13, 4.5, accent),
  drawRectangle(16, 39, 68, 18, 5, accent),
  drawRectangle(22, 23, 56, 47, 17, skin),
  drawRectangle(28, 32, 44, 31, 12, screen),
  drawLine('M40.5 43v3.5M59.5 43v3.5', light, 6.5),
  drawLine('M44.5 54.5q5.5 4.5 11 0', light, 2.2),
];

export const MASCOT_PORTRAITS = {
  falcon: drawFalconPortrait,
  camel: drawCamelPortrait,
  leopard: drawLeopardPortrait,
  robot: drawRobotPortrait,
};
