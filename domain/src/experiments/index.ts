export * from './experimentPack';
