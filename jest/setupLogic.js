const path = require('node:path');

require('./seedPropertyTests');

const domainFolder = path.join(__dirname, '..', 'domain');
if (expect.getState().testPath.startsWith(domainFolder)) require('./removeApisHermesLacks');
