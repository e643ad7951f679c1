import type { AnalysisReport, Microphone } from '@cube-timer/core/listening';
import { logError } from '../device/errors';
import { captureInto, isRefusal } from './browser-capture';
import type { WorkerRequest } from './recogniser-worker';

/** The audio goes from a worklet straight to a worker, and the page gets only what was found in it. */
export const openMicrophone: Microphone = (job, events) => {
  const worker = new Worker(new URL('./recogniser-worker.ts', import.meta.url), {
    type: 'module',
  });
  const send = (request: WorkerRequest, ports: MessagePort[] = []): void =>
    worker.postMessage(request, ports);
  const audio = new MessageChannel();

  worker.onmessage = ({ data }: MessageEvent<AnalysisReport>) => events.report(data);
  worker.onerror = (error) => {
    logError(error);
    events.failed('failed');
  };
  send({ job }, [audio.port1]);
  const closeCapture = captureInto('microphone-tap', {
    connected: (port) => port.postMessage(null, [audio.port2]),
    failed(error) {
      logError(error);
      events.failed(isRefusal(error) ? 'permission' : 'busy');
    },
  });

  return {
    expect: (expecting) => send({ expecting }),
    close() {
      closeCapture();
      worker.terminate();
    },
  };
};
