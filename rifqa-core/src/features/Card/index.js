export * from './qrToken.js';
