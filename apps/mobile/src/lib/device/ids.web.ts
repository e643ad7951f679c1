// `crypto.randomUUID` is missing on plain HTTP, which is how a home network reaches the server.
export { v4 as newId } from 'uuid';
