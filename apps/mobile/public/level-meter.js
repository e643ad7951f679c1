// An AudioWorklet that posts two loudness figures for each 10 ms: the vowels' band and the band of
// "s" and "ch". No audio leaves it. It is a file of its own because the page's content security
// policy allows no script made at run time.

const FRAME_MS = 10;
const FRAMES_PER_MESSAGE = 2;
const SILENCE = 1e-10;

/** A second-order Butterworth section. */
function filter(pass, hertz) {
  const k = Math.tan((Math.PI * Math.min(hertz, sampleRate * 0.45)) / sampleRate);
  const scale = 1 / (1 + Math.SQRT2 * k + k * k);
  const b0 = pass === 'low' ? k * k * scale : scale;
  const b1 = pass === 'low' ? 2 * b0 : -2 * b0;
  const a1 = 2 * (k * k - 1) * scale;
  const a2 = (1 - Math.SQRT2 * k + k * k) * scale;
  const state = new Float64Array(2);
  return (input) => {
    const output = b0 * input + state[0];
    state[0] = b1 * input - a1 * output + state[1];
    state[1] = b0 * input - a2 * output;
    return output;
  };
}

class LevelMeter extends AudioWorkletProcessor {
  aboveRumble = filter('high', 150);
  belowClicks = [filter('low', 1000), filter('low', 1000)];
  aboveVowels = filter('high', 4000);
  frameLength = Math.round((sampleRate * FRAME_MS) / 1000);
  count = 0;
  vowelEnergy = 0;
  hissEnergy = 0;
  readings = [];

  process([[samples = []] = []]) {
    for (const sample of samples) {
      this.vowelEnergy += this.belowClicks[1](this.belowClicks[0](this.aboveRumble(sample))) ** 2;
      this.hissEnergy += this.aboveVowels(sample) ** 2;
      if (++this.count === this.frameLength) this.closeFrame();
    }
    return true;
  }

  closeFrame() {
    const decibels = (energy) => 10 * Math.log10(energy / this.frameLength + SILENCE);
    this.readings.push({ db: decibels(this.vowelEnergy), hissDb: decibels(this.hissEnergy) });
    this.count = this.vowelEnergy = this.hissEnergy = 0;
    if (this.readings.length === FRAMES_PER_MESSAGE) this.port.postMessage(this.readings.splice(0));
  }
}

registerProcessor('level-meter', LevelMeter);
