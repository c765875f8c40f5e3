export { Photo } from './components/Photo';
export { PhotoTiles } from './components/PhotoTiles';
export * from './photos';
