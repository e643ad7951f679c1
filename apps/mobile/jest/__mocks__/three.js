// The stand-in for fiber's Canvas builds no scene, and compiling three.js would take many seconds.
jest.mock('three/examples/jsm/geometries/RoundedBoxGeometry.js', () => ({}));

module.exports = {};
