// An AudioWorklet that hands the microphone's samples straight to the recogniser's worker, so that a
// busy page neither delays nor sees them. It is a file of its own because the page's content security
// policy allows no script made at run time.

const CHUNK_MS = 20;
const SILENT_QUANTUM = new Float32Array(128);

class MicrophoneTap extends AudioWorkletProcessor {
  chunk = new Float32Array(Math.round((sampleRate * CHUNK_MS) / 1000));
  filled = 0;
  worker = null;

  constructor() {
    super();
    this.port.onmessage = ({ ports }) => ([this.worker] = ports);
  }

  // A silent input may have no channel at all, and its time must still be counted.
  process([[samples = SILENT_QUANTUM] = []]) {
    for (const sample of samples) {
      this.chunk[this.filled++] = sample;
      if (this.filled < this.chunk.length) continue;
      this.worker?.postMessage({ samples: this.chunk, sampleRate });
      this.filled = 0;
    }
    return true;
  }
}

registerProcessor('microphone-tap', MicrophoneTap);
