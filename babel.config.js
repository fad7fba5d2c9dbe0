module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest runs CommonJS, where import() must become require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
