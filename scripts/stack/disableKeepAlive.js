// Preloaded into the Firebase CLI. When all functions share one process, the CLI
// names the function over IPC and then sends the request over HTTP. On a reused
// socket the request can arrive first, and reach the previous function.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });
