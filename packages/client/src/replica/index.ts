export * from './Replica';
