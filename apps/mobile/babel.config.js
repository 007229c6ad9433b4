module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Metro loads a lazy import itself; Jest needs it turned into a require.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
