export * from './figureSchema';
