export * from './connection';
export * from './examType';
export * from './session';
export * from './toast';
