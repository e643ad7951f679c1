import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

const root = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
const server = Fastify();
await server.register(fastifyStatic, { root, dotfiles: 'allow' });
server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
const address = await server.listen({
  port: Number(process.env.PORT ?? 8080),
  host: process.env.HOST ?? '127.0.0.1',
});
console.log(`Voice Cube Timer is at ${address}`);
