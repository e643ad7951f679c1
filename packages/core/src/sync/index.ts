export * from './account-client';
export * from './backend';
export * from './parts';
export * from './server-address';
export * from './sync-client';
