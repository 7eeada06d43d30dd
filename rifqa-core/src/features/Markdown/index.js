export * from './markdownEditing.js';
export * from './markdownRules.js';
