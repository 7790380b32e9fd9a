/** Tailwind reads its settings from the working directory, so the app's are repeated here. */
module.exports = require('../apps/mobile/tailwind.config');
