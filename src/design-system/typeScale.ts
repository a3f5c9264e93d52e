import tokens from './tokens.json';

export const typeScale = tokens.type;
