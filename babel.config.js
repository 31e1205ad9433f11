// Metro's inline requires leave re-exports eager, so these would run whole at start-up, with every
// one of zod's locales. List only packages that do not rely on their imports' side effects.
const LOADED_ON_USE = /node_modules[\\/](zod|@react-navigation)[\\/]/;

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // A function, because Metro also loads this with no file name, which a pattern refuses.
      test: (file) => LOADED_ON_USE.test(file),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};
