import {
  createBand,
  createCapsule,
  createCone,
  createEllipsoid,
  createGroup,
  createPair,
} from '../scene/shapes';
import { createLathe, createRoundedBox } from '../scene/surfaces';
import {
  createArms,
  createEars,
  createHead,
  createHumanFace,
  createLegsInShorts,
  createShirt,
  createShortHair,
  createTorso,
  ORIGIN,
} from './bodyParts';

const createHat = () =>
  createGroup(
    { position: [0, 0.4, -0.07], rotation: [-0.26, 0, 0] },
    createEllipsoid('outfit', ORIGIN, [0.86, 0.04, 0.86]),
    createLathe('outfit', [
      [0, 0.39],
      [0.22, 0.43],
      [0.42, 0.32],
      [0.52, 0],
    ]),
    createCone('accent', [0, 0.02, 0], [0, 0.15, 0], 0.535, 0.5),
    createEllipsoid('beak', [0, 0.13, 0.51], [0.075, 0.075, 0.03]),
  );

const createNeckerchief = () => [
  createTorso(createBand('accent', 1.04, 0.27, 0.06)),
  createPair(createEllipsoid('accent', [0.04, 0.82, 0.31], [0.045, 0.13, 0.025], [-0.15, 0, 0.25])),
  createEllipsoid('beak', [0, 0.95, 0.29], 0.05),
];

const createBackpack = () => [
  createRoundedBox('accent', [0, 0.72, -0.38], [0.26, 0.25, 0.14], 4),
  createRoundedBox('accentDark', [0, 0.66, -0.51], [0.16, 0.11, 0.05]),
  createCapsule('beak', [-0.22, 1, -0.44], [0.22, 1, -0.44], 0.095),
];

export const buildScout = () => [
  createHead(createHumanFace(), createEars(), createShortHair(), createHat()),
  createShirt('outfit'),
  createNeckerchief(),
  createPair(
    createGroup(
      { rotation: [0, 0.55, 0] },
      createRoundedBox('outfitDark', [0.03, 0.75, 0.315], [0.065, 0.065, 0.025]),
    ),
  ),
  createTorso(createBand('hair', 0.53, 0.378, 0.036)),
  createRoundedBox('beak', [0, 0.53, 0.335], [0.055, 0.042, 0.02]),
  createBackpack(),
  createArms({ sleeve: 'outfit', cuff: 'outfitDark' }),
  createLegsInShorts({ shorts: 'outfitDark', socks: 'accent', shoes: 'hair' }),
];
