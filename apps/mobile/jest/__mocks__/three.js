// The stand-in for fiber's Canvas builds no scene, and compiling three.js would take many seconds.
module.exports = {};
