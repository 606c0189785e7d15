export * from './containsAnswer';
