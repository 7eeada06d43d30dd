import {
  attachToSphere,
  createBand,
  createCapsule,
  createCone,
  createDome,
  createEllipsoid,
  createGroup,
  createPair,
  createRing,
  PI,
} from '../scene/shapes';
import { createRoundedBox } from '../scene/surfaces';
import {
  createArms,
  createHead,
  createHumanFace,
  createShirt,
  createShoe,
  createShortHair,
  createTorso,
  ORIGIN,
} from './bodyParts';

const createHelmet = () => [
  createDome('outfit', 0.72, PI - 0.88, { rotation: [-PI / 2, 0, 0] }),
  createDome('screen', 0.69, PI - 0.9, { rotation: [-PI / 2, 0, 0] }),
  createRing('accent', 0.55, 0.045, { position: [0, 0, 0.45] }),
  createPair(
    createCone('accent', [0.66, 0, 0], [0.79, 0, 0], 0.2, 0.16),
    createEllipsoid('metal', [0.79, 0, 0], [0.03, 0.1, 0.1]),
  ),
  createCapsule('metal', [0.74, 0.1, 0], [0.78, 0.6, 0], 0.014),
  createEllipsoid('accent', [0.78, 0.62, 0], 0.05),
  attachToSphere(0.72, 0, 1.1, createRoundedBox('metal', ORIGIN, [0.13, 0.07, 0.05])),
];

const createBackpack = () => [
  createRoundedBox('outfitDark', [0, 0.76, -0.33], [0.28, 0.26, 0.12]),
  createPair(
    createCapsule('accent', [0.14, 0.6, -0.48], [0.14, 0.88, -0.48], 0.115),
    createCone('metal', [0.14, 0.4, -0.48], [0.14, 0.54, -0.48], 0.1, 0.05),
  ),
];

export const buildAstronaut = () => [
  createHead(
    createGroup({ scale: 0.9, position: [0, -0.02, 0.06] }, createHumanFace(), createShortHair()),
    createHelmet(),
  ),
  createShirt('outfit'),
  createBand('metal', 1, 0.3, 0.06),
  createTorso(createBand('accent', 0.53, 0.37, 0.04)),
  createRoundedBox('screen', [0, 0.75, 0.3], [0.17, 0.105, 0.05]),
  ['accent', 'light', 'beak'].map((color, index) =>
    createEllipsoid(color, [0.09 * (index - 1), 0.75, 0.345], 0.032),
  ),
  createBackpack(),
  createArms({ sleeve: 'outfit', cuff: 'accent', hand: 'metal' }),
  createPair(
    createCapsule('outfit', [0.18, 0.2, 0], [0.17, 0.5, 0], 0.145),
    createCone('accent', [0.18, 0.15, 0], [0.18, 0.22, 0], 0.155, 0.155),
    createShoe('metal', 'screen'),
  ),
];
