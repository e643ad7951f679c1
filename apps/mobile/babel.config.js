module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where Metro would handle `import()` itself.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
