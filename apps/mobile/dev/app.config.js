const { expo } = require('../app.json');

module.exports = { ...expo, name: `${expo.name} Dev`, platforms: [...expo.platforms, 'web'] };
