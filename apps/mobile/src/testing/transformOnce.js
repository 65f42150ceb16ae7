const babelJest = require('babel-jest');

const transformed = new Map();

/** Babel's work for one platform serves the other, unless the file asks for the platform's name. */
exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    ...babel,
    process(source, path, settings) {
      const key = [path, source.includes('EXPO_OS') && options.caller.platform, source].join();
      if (!transformed.has(key)) transformed.set(key, babel.process(source, path, settings));
      return { ...transformed.get(key) };
    },
  };
};
