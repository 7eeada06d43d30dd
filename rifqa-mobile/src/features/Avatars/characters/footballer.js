import {
  createBand,
  createCord,
  createDome,
  createEllipsoid,
  createGroup,
  createRing,
  PI,
  repeatNodes,
} from '../scene/shapes';
import {
  attachToHead,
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

/** The twelve pentagons lie on the vertices of an icosahedron. */
function createFootball(position, radius) {
  const createPentagon = (tilt, yaw) =>
    createDome('ink', 1.03, 0.38, { sideCount: 5, rotation: [tilt, yaw, 0, 'YXZ'] });
  const pentagons = [
    createPentagon(0, 0),
    repeatNodes(5, (index) => createPentagon(Math.atan(2), (2 * PI * index) / 5)),
  ];
  return createGroup(
    { position, scale: radius },
    createEllipsoid('white', ORIGIN, 1),
    pentagons,
    createGroup({ rotation: [PI, 0, 0] }, pentagons),
  );
}

function createShirtNumber() {
  return createGroup(
    { position: [0, 0.76, 0.305], rotation: [-0.1, 0, 0] },
    createCord(
      'accent',
      [
        [-0.12, 0.05, -0.012],
        [-0.08, 0.085, 0],
        [-0.08, -0.085, 0],
      ],
      0.019,
    ),
    createRing('accent', 0.055, 0.017, {
      position: [0.06, 0, 0],
      rotation: [0, 0.14, 0],
      scale: [1, 1.45, 1],
    }),
  );
}

export const buildFootballer = () => [
  createHead(
    createHumanFace(),
    createEars(),
    createShortHair(),
    [-0.6, 0, 0.6].map((yaw) =>
      attachToHead(
        yaw,
        0.92,
        createEllipsoid('hair', [0, 0, 0.04], [0.15, 0.13, 0.21], [0.5, 0.5, 0]),
      ),
    ),
  ),
  createShirt('outfit'),
  createTorso(createBand('accent', 1.06, 0.25, 0.04), createBand('accent', 0.54, 0.385, 0.026)),
  createShirtNumber(),
  createGroup({ rotation: [0, PI, 0] }, createShirtNumber()),
  createArms({ sleeve: 'outfit', forearm: 'skin', cuff: 'accent' }),
  createLegsInShorts({ shorts: 'accent', socks: 'outfit', shoes: 'ink' }),
  createFootball([0.46, 0.22, 0.42], 0.22),
];
