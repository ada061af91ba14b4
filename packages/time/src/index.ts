export * from './calendar-dates';
export * from './durations';
export * from './time-formatter';
export * from './time-zone-labels';
export * from './time-zones';
