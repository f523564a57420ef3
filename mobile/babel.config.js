module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: ['babel-preset-expo'],
    // Leaves the Paper components that the app does not use out of the bundle.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
