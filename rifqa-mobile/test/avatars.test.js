import { AVATAR_MODEL_NAMES } from 'rifqa-core/Avatars';
import { buildCharacter } from '../src/features/Avatars/characters';
import { createScenePalette } from '../src/features/Avatars/scene/palette';
import { createTurntable } from '../src/features/Avatars/scene/turntable';

const listMeshes = (node) => (node.children ? node.children.flatMap(listMeshes) : [node]);

test.each(AVATAR_MODEL_NAMES)('every mesh of %s has a colour in the palette', (model) => {
  const palette = createScenePalette({ model, colors: [] });
  const colorNames = listMeshes(buildCharacter(model)).map((mesh) => mesh.color);
  expect(colorNames.filter((name) => !palette[name])).toEqual([]);
});

test('the preview turns by itself', () => {
  const turntable = createTurntable();
  const initialAngle = turntable.getAngle();
  turntable.advanceTime(0.016);
  expect(turntable.getAngle()).toBeGreaterThan(initialAngle);
});

test('the preview does not turn by itself during a drag', () => {
  const turntable = createTurntable();
  turntable.applyDrag(10);
  const draggedAngle = turntable.getAngle();
  turntable.advanceTime(0.016);
  expect(turntable.getAngle()).toBe(draggedAngle);
});
