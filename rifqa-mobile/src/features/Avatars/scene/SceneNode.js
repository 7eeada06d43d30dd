/* eslint-disable react/no-unknown-property -- These elements are three objects, not DOM nodes. */
import { useRef } from 'react';
import { MOTIONS } from './motions';
import { useFrame } from './renderer';

// three's DoubleSide. Importing three would bundle its ES build beside the CommonJS build that
// the native renderer requires.
const DOUBLE_SIDE = 2;

function MovingGroup({ motion, children }) {
  const groupRef = useRef(null);
  useFrame(({ clock, frameloop }) => {
    if (frameloop === 'always') MOTIONS[motion](groupRef.current, clock.elapsedTime);
  });
  return <group ref={groupRef}>{children}</group>;
}

function NodeGeometry({ node }) {
  const { geometry: Geometry, args, buffers } = node;
  if (Geometry) return <Geometry args={args} />;
  return (
    <bufferGeometry>
      <bufferAttribute attach="attributes-position" args={[buffers.positions, 3]} />
      <bufferAttribute attach="attributes-normal" args={[buffers.normals, 3]} />
      <bufferAttribute attach="index" args={[buffers.indices, 1]} />
    </bufferGeometry>
  );
}

/** Renders a node built with shapes.js. A mesh with `isUnlit` ignores the lights. */
export function SceneNode({ node, palette }) {
  const { position = [0, 0, 0], rotation = [0, 0, 0], scale = 1 } = node;
  if (node.children) {
    const children = node.children.map((child, index) => (
      <SceneNode key={index} node={child} palette={palette} />
    ));
    return (
      <group position={position} rotation={rotation} scale={scale}>
        {node.motion ? <MovingGroup motion={node.motion}>{children}</MovingGroup> : children}
      </group>
    );
  }
  const color = palette[node.color];
  return (
    <mesh position={position} rotation={rotation} scale={scale}>
      <NodeGeometry node={node} />
      {node.isUnlit ? (
        <meshBasicMaterial color={color} />
      ) : (
        <meshPhongMaterial color={color} specular="#1A1A1A" shininess={18} side={DOUBLE_SIDE} />
      )}
    </mesh>
  );
}
