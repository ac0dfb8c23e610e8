export * from './accounts';
export * from './coach';
export * from './common';
export * from './stats';
export * from './uploads';
