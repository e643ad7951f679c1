import { parse } from '@cube-timer/core/storage';
import { isExportDue } from '@cube-timer/core/transfer/export-reminder.ts';
import { deviceClock } from '../lib/device/clock';
import { deviceValue } from './device-value';
import { sessionSolves } from './records';

/** When the user last exported, or put the reminder off. */
const countedFrom = deviceValue('export-reminder-from', parse.number, -1);

export const isReminderDue = (): boolean => isExportDue(sessionSolves, countedFrom.get());

export const restartReminder = (): Promise<void> => countedFrom.set(deviceClock.wallMs());
