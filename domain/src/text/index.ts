export * from './inlineMarkup';
export * from './normalizeText';
export * from './numberWords';
