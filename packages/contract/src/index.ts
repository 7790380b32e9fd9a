/** The schemas and limits that the app and the server agree on. */
export * from './accounts';
export * from './ai';
export * from './diagnostics';
export * from './fields';
export * from './limits';
export * from './outcomes';
export * from './payloads';
export * from './sync';
