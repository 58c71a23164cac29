const { getDefaultConfig } = require('expo/metro-config');

const app = require('../../frontend/metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = app.transformer.getTransformOptions;

module.exports = config;
