const { withLazyModules } = require('./metroLazyModules.cjs');

module.exports = withLazyModules(__dirname);
