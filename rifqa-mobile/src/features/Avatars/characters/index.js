import { createCone, createGroup, PI } from '../scene/shapes';
import { createRoundedBox } from '../scene/surfaces';
import { buildAstronaut } from './astronaut';
import { buildCamel } from './camel';
import { buildFalcon } from './falcon';
import { buildFootballer } from './footballer';
import { buildDoctor, buildHijabGirl } from './hijab';
import { buildLeopard } from './leopard';
import { buildRobot } from './robot';
import { buildScout } from './scout';
import { buildShemaghBoy } from './shemagh';

const CHARACTER_BUILDERS = {
  shemagh: buildShemaghBoy,
  hijab: buildHijabGirl,
  footballer: buildFootballer,
  astronaut: buildAstronaut,
  scout: buildScout,
  doctor: buildDoctor,
  falcon: buildFalcon,
  camel: buildCamel,
  leopard: buildLeopard,
  robot: buildRobot,
};

const PEDESTAL_SLAB = createRoundedBox('pedestal', [0, -0.07, 0], [0.78, 0.07, 0.78], 14);
const PEDESTAL = [
  PEDESTAL_SLAB,
  createGroup({ rotation: [0, PI / 4, 0] }, PEDESTAL_SLAB),
  createCone('shadow', [0, 0, 0], [0, 0.006, 0], 0.58, 0.58),
];

/** Returns the scene node of `model`, standing on an eight-pointed star at y = 0. */
export const buildCharacter = (model) => createGroup({}, PEDESTAL, CHARACTER_BUILDERS[model]());
