export * from './findCloseMatches';
export * from './resolveIcon';
