export { default as RELEASED_DEVICE } from './device.json';
