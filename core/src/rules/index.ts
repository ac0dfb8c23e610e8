export * from './averages';
export * from './exams';
export * from './marks';
export * from './net';
export * from './rank';
export * from './risk';
export * from './rounding';
export * from './trend';
