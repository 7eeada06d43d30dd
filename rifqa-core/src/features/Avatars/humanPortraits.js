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

const { ink, hair, white, mouth, beak, metal, screen } = FIXED_AVATAR_COLORS;

const drawNeck = (skin) => drawRectangle(43, 62, 14, 18, 7, darkenColor(skin, 0.12));

const drawEars = (skin) => drawMirrored(drawCircle(28, 51, 4.5, darkenColor(skin, 0.06)));

const drawFace = (skin) => [
  drawEllipse(50, 49, 21.5, 21, skin),
  drawEyes(8.5, 50, 3),
  drawCheeks(13.5, 57),
  drawLine('M38 43.5q3.5-2.2 7-.8M62 43.5q-3.5-2.2-7-.8', hair, 1.5),
  drawLine('M48.5 55q1.5 1.2 3 0', darkenColor(skin, 0.25), 1.2),
  drawShape('M44.5 58.5q5.5 1.5 11 0-1 6-5.5 6t-5.5-6z', mouth),
  drawShape('M45.5 58.8q4.5 1.1 9 0l-.7 1.9h-7.6z', white),
];

const drawHijab = ({ accent, skin }) => [
  drawShape(
    'M50 15c19 0 29 14 29 32 0 11-3 17-6 23l4 9Q65 92 50 92T23 79l4-9c-3-6-6-12-6-23 0-18 10-32 29-32z',
    accent,
  ),
  drawLine('M72 67Q58 83 33 77M70 77q-10 9-25 8', darkenColor(accent), 1.6),
  drawEllipse(50, 49, 23.5, 23.5, darkenColor(accent)),
  drawFace(skin),
  drawShape(
    'M28.5 46C29 33 39 27 50 27s21 6 21.5 19Q64 35 50 35T28.5 46z',
    lightenColor(accent, 0.75),
  ),
];

const drawShemaghPortrait = ({ outfit, accent, skin }) => [
  drawRectangle(25, 40, 50, 42, 4, darkenColor(accent, 0.3)),
  drawShoulders(outfit),
  drawNeck(skin),
  drawShape('M41 72q9 5 18 0v9H41z', outfit),
  drawLine('M41 78q9 5 18 0M50 81v19', darkenColor(outfit), 1.2),
  drawLine('M53 86v.1M53 92v.1', darkenColor(outfit, 0.4), 1.8),
  drawFace(skin),
  drawShape(
    'M50 13c18 0 26 11 28 27l8 38q-5 10-17 12 4-24 0-46-7-4-19-11-12 7-19 11-4 22 0 46-12-2-17-12l8-38c2-16 10-27 28-27z',
    accent,
  ),
  drawMirrored(
    drawDashedLine(
      'M49 30.5 28.5 42q-4 22-.5 45M34 34l-9 5q-3 22-2 46M21.5 54 17.5 80M49 16q-11 0-17 6',
      white,
      1.8,
    ),
  ),
  drawLine('M26 30q24-9 48 0M28 25.5q22-9 44 0', ink, 3.8),
];

const drawHijabPortrait = (colors) => [
  drawShoulders(colors.outfit),
  drawLine('M50 90v10', beak, 2.5),
  drawHijab(colors),
  drawLine('M69 25.5v.1M72.5 28v.1M71.2 32v.1M66.8 32v.1M65.5 28v.1', white, 4.6),
  drawCircle(69, 29.2, 2, beak),
];

const drawFootballerPortrait = ({ outfit, accent, skin }) => [
  drawShoulders(outfit),
  drawLine('M36 78q-11 3-15 12M64 78q11 3 15 12', accent, 2.5),
  drawShape('M39 75h22L50 89z', accent),
  drawNeck(skin),
  drawShape('M43 75h14l-7 9z', darkenColor(skin, 0.12)),
  drawEars(skin),
  drawFace(skin),
  drawShape(
    'M28.5 49q-6-15 2-24l-2-5 7 1q5-6 14-6l4-4 3 5q10 0 14 9 7 9 1.5 24l-4-12q-5 1-9-3-12 7-25 3z',
    hair,
  ),
  drawCircle(71, 82, 12, white),
  drawShape('M71 77l4.8 3.5-1.8 5.5h-6l-1.8-5.5z', ink),
  drawLine('M71 77v-5M75.8 80.5l4.7-1.5M74 86l3 4M68 86l-3 4M66.2 80.5 61.5 79', ink, 1),
  drawLine(
    'M69 71.5h4M80.4 77l1.2 3.6M78.7 89.4l-3 2.2M63.3 89.4l3 2.2M61.6 77l-1.2 3.6',
    ink,
    2.6,
  ),
];

const drawAstronautPortrait = ({ outfit, accent, skin }) => [
  drawLine('M14 28v4M12 30h4M87 66v4M85 68h4M82 24v.1M11 66v.1M31 11v.1', white, 1.4),
  drawShoulders(outfit),
  drawRectangle(39, 86, 22, 14, 3, screen),
  drawLine('M44 91.5v.1M50 91.5h6', accent, 3.4),
  drawRectangle(32, 72, 36, 10, 5, accent),
  drawRectangle(14, 39, 72, 19, 6, accent),
  drawEllipse(50, 46, 31.5, 31, outfit),
  drawEllipse(50, 48, 26, 24.5, screen),
  drawFace(skin),
  drawShape('M28.5 47C29 33 39 27 50 27s21 6 21.5 20q-4-8-11-12-15 7-27 4z', hair),
  drawLine('M28 40q3-8 10-11', white, 2),
  drawRectangle(44, 15, 12, 6, 2, accent),
];

const drawScoutPortrait = ({ outfit, accent, skin }) => [
  drawShoulders(outfit),
  drawLine('M28 90h10M62 90h10', darkenColor(outfit, 0.25), 2),
  drawNeck(skin),
  drawShape('M40 73l10 8 10-8 5 4-12 10 5 13H42l5-13-12-10z', accent),
  drawRectangle(46, 83.5, 8, 5.5, 2, beak),
  drawEars(skin),
  drawFace(skin),
  drawShape('M28.5 49 27 33h46l-1.5 16-5-11h-33z', hair),
  drawEllipse(50, 32, 35, 7, darkenColor(outfit)),
  drawShape('M29 31q1-18 13-19 8 3 16 0 12 1 13 19-21 5-42 0z', outfit),
  drawShape('M29.7 25.5q20.3 4 40.6 0L71 31q-21 5-42 0z', accent),
  drawCircle(50, 29, 4, beak),
];

const drawDoctorPortrait = (colors) => [
  drawShoulders(colors.outfit),
  drawHijab(colors),
  drawMirrored(drawLine('M50 49.5h-2.3a6.4 6.4 0 1 0 0 .5M35 49l-5-1', screen, 1.3)),
  drawLine('M32 76q-3 9 2 14l-3 8M34 90l5 7M68 76q3 7-3 13', screen, 2.2),
  drawCircle(64, 90, 4.5, metal),
  drawCircle(64, 90, 2.2, white),
];

export const HUMAN_PORTRAITS = {
  shemagh: drawShemaghPortrait,
  hijab: drawHijabPortrait,
  footballer: drawFootballerPortrait,
  astronaut: drawAstronautPortrait,
  scout: drawScoutPortrait,
  doctor: drawDoctorPortrait,
};
