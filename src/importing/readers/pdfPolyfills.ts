// PDF.js needs these built-ins, which Hermes and Node 20 lack.
import 'core-js/actual/array-buffer/transfer-to-fixed-length';
import 'core-js/actual/iterator';
import 'core-js/actual/promise/try';
import 'core-js/actual/promise/with-resolvers';
