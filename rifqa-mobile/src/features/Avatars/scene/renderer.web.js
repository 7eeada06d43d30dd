export { Canvas, useFrame, useThree } from '@react-three/fiber';

export function isWebGlAvailable() {
  const context = document.createElement('canvas').getContext('webgl2');
  // Browsers limit the number of live contexts.
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return Boolean(context);
}
