export * from './explain-slots';
export * from './find-free-slots';
export * from './intervals';
export * from './slot-checks';
export * from './types';
