const { createAppConfig } = require('./config/app-config');

module.exports = createAppConfig('.');
