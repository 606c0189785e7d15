export * from './itemUnlocks';
export * from './owlAppearance';
export * from './owlItems';
export * from './owlProfile';
