import { deviceValue } from './device-value';

export const viewerSpeed = deviceValue('viewer-speed', 1);
export const readAloud = deviceValue('viewer-read-aloud', false);
