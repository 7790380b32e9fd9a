/** The preview is compiled as the app is. */
module.exports = require('../apps/mobile/babel.config');
