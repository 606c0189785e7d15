export * from './creditsPack';
