// PDF.js needs these built-ins, which Hermes and Node 20 lack. The iterator
// helpers are listed singly because Metro takes core-js's "iterator.zip" for an asset.
import 'core-js/es/array-buffer/transfer-to-fixed-length';
import 'core-js/es/iterator/every';
import 'core-js/es/iterator/filter';
import 'core-js/es/iterator/find';
import 'core-js/es/iterator/for-each';
import 'core-js/es/iterator/map';
import 'core-js/es/iterator/some';
import 'core-js/es/iterator/to-array';

// PDF.js passes null options, as the standard allows; Expo's polyfill throws on them.
const cloneValue = globalThis.structuredClone;
globalThis.structuredClone = (value, options) =>
  cloneValue(value, options ?? undefined);
