module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Each format's libraries start when first used: all at once, they would stall the
      // screen for three times the longest task of an import.
      // So does the editor, which is drawn after the first screen.
      test: (file) => /packages[\\/]formats[\\/]|EditorHost\.tsx$/.test(file ?? ''),
      presets: [
        ['babel-preset-expo', { disableImportExportTransform: false, lazyImports: () => true }],
      ],
    },
  ],
  // Jest runs CommonJS, where `import()` has to become `require`.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
