export * from './authSchemas';
export * from './errorSchema';
export * from './owlSchema';
export * from './runSchema';
export * from './topicSchema';
