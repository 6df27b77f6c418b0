const { createAppConfig } = require('../config/app-config');

const config = createAppConfig('..');

module.exports = { ...config, name: `${config.name} Dev`, platforms: [...config.platforms, 'web'] };
