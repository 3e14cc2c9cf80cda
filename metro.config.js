const { getDefaultConfig } = require('expo/metro-config');

// Expo's dev server calls this on every rebuild, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => {
    Object.assign(resolvers, { resolve, reject });
  });
  return resolvers;
};

const config = getDefaultConfig(__dirname);

// The Python environment and generated output hold many files and no modules.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/]\.(venv|data|mypy_cache)([\\/]|$)/,
  /[\\/](build[\\/]screenshots|test-results)([\\/]|$)/,
];

module.exports = config;
