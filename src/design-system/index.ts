export * from './theme';
export { useTypefaces } from './useTypefaces';
