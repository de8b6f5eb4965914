export * from './artwork.ts';
export * from './colors.ts';
export * from './format-date.ts';
