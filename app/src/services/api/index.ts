export { ApiError, failedWith, type FailureCode } from './ApiError';
export { api } from './client';
export { exchange, jsonOf } from './exchange';
