module.exports = require('../../frontend/react-native.config');
