export { createDevice, type TestDevice } from './device';
export { startTestSession } from './environment';
export * from './fixtures';
export * from './rendering';
export { PREVIOUS_SCREEN_TEXT, renderScreen } from './renderScreen';
export * from './replies';
export { createServer, type TestServer } from './server';
