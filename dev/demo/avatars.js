import { AVATAR_MODELS } from 'rifqa-core/Avatars';
import { requireSuccess } from '../httpClient.js';

// The demo roster is a boys' season. Nine entries spread the models across its four teams.
const STUDENT_MODELS = [
  'shemagh',
  'footballer',
  'falcon',
  'astronaut',
  'camel',
  'scout',
  'leopard',
  'robot',
  'footballer',
];

function pickColor(palette, index) {
  const colors = Object.values(palette);
  return colors[index % colors.length];
}

function buildAvatar(model, index) {
  const { palettes, defaultColors } = AVATAR_MODELS[model];
  if (index < STUDENT_MODELS.length - 1) return { model, colors: defaultColors };
  const [defaultOutfit, accent] = defaultColors;
  const outfit = model === 'shemagh' ? defaultOutfit : pickColor(palettes.outfit, index);
  return {
    model,
    colors: [
      outfit,
      accent,
      pickColor(palettes.skin, index % 4),
      pickColor(palettes.background, index % 7),
    ],
  };
}

export async function seedAvatars({ students, supervisors }) {
  await Promise.all(
    [...students, ...supervisors].map((person, index) => {
      const model =
        person.role === 'student' ? STUDENT_MODELS[index % STUDENT_MODELS.length] : 'shemagh';
      return requireSuccess(person.api.put('/me/avatar', buildAvatar(model, index)));
    }),
  );
}
