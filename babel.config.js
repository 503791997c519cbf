module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migrations are .sql files, which the bundle needs as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  env: {
    // Jest runs CommonJS and cannot evaluate import().
    test: { plugins: ['dynamic-import-node'] },
  },
};
