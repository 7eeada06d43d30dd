import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AVATAR_MODEL_NAMES, renderPortraitSvg } from 'rifqa-core/Avatars';

const COLORS = ['#010101', '#020202', '#030303', '#040404'];

test('every portrait uses each of its colours', () => {
  for (const model of AVATAR_MODEL_NAMES) {
    const svg = renderPortraitSvg({ model, colors: COLORS });
    assert.deepEqual(
      COLORS.filter((color) => svg.includes(color)),
      COLORS,
      model,
    );
  }
});

test('no portrait has an id that could collide in a page of cards', () => {
  for (const model of AVATAR_MODEL_NAMES) {
    assert.doesNotMatch(renderPortraitSvg({ model, colors: COLORS }), /\bid=|url\(/);
  }
});

test("a colour that holds markup is replaced by the model's default", () => {
  assert.equal(
    renderPortraitSvg({ model: 'camel', colors: ['#000000"/><script>alert(1)</script>'] }),
    renderPortraitSvg({ model: 'camel', colors: [] }),
  );
});

test('an unknown model gives the default portrait', () => {
  assert.equal(renderPortraitSvg({ model: 'constructor', colors: [] }), renderPortraitSvg(null));
});
