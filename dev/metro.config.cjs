const { withLazyModules } = require('@rackmates/mobile/metroLazyModules.cjs');

module.exports = withLazyModules(__dirname);
