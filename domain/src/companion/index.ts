export * from './itemUnlocks';
export * from './owlAppearance';
export * from './owlItems';
