export * from './find-free-slots';
export * from './intervals';
export * from './slot-checks';
export * from './types';
