import type { Expecting } from '@cube-timer/core/interfaces';
import type { AnalysisJob } from '@cube-timer/core/listening';
import { AudioAnalyser } from '@cube-timer/core/listening/analyser.ts';

/** The job comes first, with the port on which its audio will arrive. */
export type WorkerRequest = { job: AnalysisJob } | { expecting: Expecting };

let analyser: AudioAnalyser | undefined;

self.onmessage = ({ data: request, ports }: MessageEvent<WorkerRequest>) => {
  if ('expecting' in request) return analyser?.expect(request.expecting);
  analyser = new AudioAnalyser(request.job, (report) => self.postMessage(report));
  ports[0].onmessage = ({ data }: MessageEvent<{ samples: Float32Array; sampleRate: number }>) =>
    analyser?.hear(data.samples, data.sampleRate);
};
