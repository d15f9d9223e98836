module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migrations are .sql files that are imported as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
