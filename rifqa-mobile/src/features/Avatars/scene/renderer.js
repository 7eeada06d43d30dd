export { Canvas, useFrame, useThree } from '@react-three/fiber/native';

/** expo-gl ships with the app. A context that fails later throws to the error boundary. */
export const isWebGlAvailable = () => true;
