import { parse } from '@cube-timer/core/storage';
import { deviceValue } from './device-value';

export const SLOWEST = 0.25;
export const FASTEST = 2;

export const viewerSpeed = deviceValue('viewer-speed', parse.between(SLOWEST, FASTEST), 1);
export const readAloud = deviceValue('viewer-read-aloud', parse.boolean, false);
