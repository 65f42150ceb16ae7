import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Bible Study Notebook',
  slug: 'bible-study-notebook',
  scheme: 'biblestudynotebook',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
