export * from './DeviceSettings';
export * from './PreferencesStore';
