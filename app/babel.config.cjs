module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run import() without a flag, and every screen loads through it.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
