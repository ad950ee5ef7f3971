export { drawPiece } from './drawPiece';
