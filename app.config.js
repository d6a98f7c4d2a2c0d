// Lets the config plugins be written in TypeScript and import from `src/`.
require('tsx/cjs');

const { withAndroidSurfaces } = require('./plugins/android/withAndroidSurfaces');
const { withAppleSurfaces } = require('./plugins/apple/withAppleSurfaces');

module.exports = ({ config }) => withAppleSurfaces(withAndroidSurfaces(config));
