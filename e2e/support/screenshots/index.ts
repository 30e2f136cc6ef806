export * from '..';
export * from './demoUsers';
export * from './scene';
