export * from './ids';
export * from './location';
export * from './navigation';
export * from './notices';
export * from './typed-values';
export * from './wording';
export * from './share';
