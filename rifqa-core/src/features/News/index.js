export * from './news.schemas.js';
