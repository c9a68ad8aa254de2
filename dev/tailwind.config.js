const path = require('node:path');

const appConfig = require('@whozit/mobile/tailwind.config.js');

module.exports = {
  ...appConfig,
  content: [...appConfig.content, path.join(__dirname, 'choice-dialog/**/*.tsx')],
};
