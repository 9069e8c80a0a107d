export { headText, readText, type TextOptions, type TextOutcome } from './readText';
