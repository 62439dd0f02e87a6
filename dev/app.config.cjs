module.exports = require('tsx/cjs/api').require('../app.config.ts', __filename).describeApp('..');
