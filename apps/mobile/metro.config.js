const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Build settings are written into the transformed files, which Metro would otherwise reuse.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

// The same icons as plain SVG elements, which a browser draws at a fraction of the cost.
config.resolver.resolveRequest = (context, name, platform) => {
  const module =
    platform === 'web'
      ? name.replace(/^lucide-react-native\/icons\//, 'lucide-react/icons/')
      : name;
  return context.resolveRequest(context, module, platform);
};

module.exports = config;
