export * from './fields';
export * from './limits';
export * from './payloads';
