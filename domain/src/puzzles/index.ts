export * from './casePacks';
export * from './puzzlePack';
export * from './puzzleRules';
export * from './questionSchema';
