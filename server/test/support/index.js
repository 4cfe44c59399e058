export * from './callers.js';
export * from './database.js';
export * from './firm.js';
export * from './pictures.js';
export * from './sharedFirm.js';
