export * from './memory-backend';
export * from './syncing-device';
export * from './simulation';
