module.exports = require('@bhunadi/mobile/babel.config');
