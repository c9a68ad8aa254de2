module.exports = require('@whozit/mobile/babel.config.js');
