export * from './LiveHub';
