module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Replaces imports from Paper's root module with imports of the used components.
    production: {plugins: ['react-native-paper/babel']},
  },
};
