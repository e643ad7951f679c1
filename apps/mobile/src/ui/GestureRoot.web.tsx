// A browser's gestures need no root, so the gesture library can wait for the first 3D cube.
export { Fragment as GestureRoot } from 'react';
