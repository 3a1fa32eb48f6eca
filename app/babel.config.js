module.exports = {
  presets: ['babel-preset-expo'],
  // Only Metro reads `experiments.reactCompiler`, and tests must run the code that ships.
  env: { test: { plugins: ['react-compiler'] } },
};
