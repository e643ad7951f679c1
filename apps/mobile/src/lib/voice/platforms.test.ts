import { TypedEmitter } from '@cube-timer/core/events';
import { SpeechListener, acceptedKeywords, watchedForDeafness } from '@cube-timer/core/keywords';
import { FakeClock } from '@cube-timer/core/testing';
import { describe, expect, it } from 'vitest';
import { browserRecogniser } from './browser-recogniser';
import { phoneRecogniser } from './phone-recogniser';

// Each platform's way of delivering results, replayed through its adapter and the real listener.
// With no levels and no word times, a word is placed 700 ms before it was first reported.
// Each word that the recogniser does time moves that delay a little towards its own.

function listenTo(recogniser, clock) {
  const standing = new Map();
  const log = [];
  const hint = (unheard) => log.push(unheard ? 'hint' : 'hint gone');
  const listener = new SpeechListener(watchedForDeafness(recogniser, clock, hint), clock);
  listener.on('listening', () => log.push('listening'));
  listener.on('keyword', (heard) => {
    standing.set(heard.id, heard);
    log.push(heard.word);
  });
  listener.on('revised', (heard) => standing.set(heard.id, heard));
  listener.on('withdrawn', ({ id }) => {
    log.push(`withdrawn ${standing.get(id).word}`);
    standing.delete(id);
  });
  listener.on('lost', ({ reason }) => log.push(`lost ${reason}`));
  listener.start('en-US');
  const accepted = () => acceptedKeywords([...standing.values()]);
  return {
    listener,
    log,
    accepted,
    marks: () => accepted().map(({ word, atMs }) => `${word} ${atMs}`),
    at: (ms) => clock.advance(ms - clock.monotonicMs()),
  };
}

function phone({ isIos, onDevice = true }) {
  const clock = new FakeClock();
  const events = new TypedEmitter();
  const native = {
    starts: [],
    stops: 0,
    aborts: 0,
    refusal: null,
    hangs: false,
    onStart() {},
    onStop: () => end(isIos ? undefined : 'client'),
  };
  const end = (error?, message = '') => {
    if (error) events.emit('error', { error, message });
    events.emit('end', null);
  };
  const speech = {
    addListener: (event, handle) => ({ remove: events.on(event, handle) }),
    start(options) {
      native.starts.push(options);
      clock.after(0, () => {
        if (native.hangs) return;
        if (native.refusal) return end(native.refusal);
        events.emit('audiostart', { timestamp: clock.wallMs() });
        events.emit('start', null);
        native.onStart();
      });
    },
    stop() {
      native.stops++;
      clock.after(200, () => native.onStop());
    },
    abort() {
      native.aborts++;
      events.emit('error', { error: 'aborted' });
      clock.after(50, end);
    },
  };
  const app = listenTo(
    phoneRecogniser({ speech, isIos, clock, staysOnDevice: () => onDevice }),
    clock,
  );
  const result = (isFinal, transcript, confidence, segments) =>
    events.emit('result', { isFinal, results: [{ transcript, confidence, segments }] });
  const placeholders = (text) =>
    text
      .trim()
      .split(' ')
      .map((segment, index) => ({
        segment,
        startTimeMillis: index * 11,
        endTimeMillis: index * 11 + 11,
        confidence: 0,
      }));
  /** Words as [text, start, confidence]. */
  const timed = (isFinal, words, confidence = 0) =>
    result(
      isFinal,
      words.map(([text]) => text).join(' '),
      confidence,
      words.map(([segment, startTimeMillis, score]) => ({
        segment,
        startTimeMillis,
        endTimeMillis: startTimeMillis + (isIos ? 300 : 0),
        confidence: score,
      })),
    );
  return {
    ...app,
    native,
    events,
    end,
    timed,
    clock,
    /** A level for each 100 ms, up to and including `toMs`. */
    levels(fromMs, toMs, value = 0) {
      for (let ms = fromMs; ms <= toMs; ms += 100) {
        app.at(ms);
        events.emit('volumechange', { value });
      }
    },
    interim(ms, text) {
      app.at(ms);
      result(false, text, 0, isIos ? placeholders(text) : []);
    },
    final(ms, text, confidence) {
      app.at(ms);
      result(true, text, confidence, []);
    },
  };
}

function chrome({ userAgent = 'Chrome', onDevice = true } = {}) {
  const clock = new FakeClock();
  const runs = [];
  const meter = { open: false, send: null };
  const app = listenTo(
    browserRecogniser({
      userAgent,
      staysOnDevice: () => onDevice,
      openMeter(send) {
        Object.assign(meter, { open: true, send });
        return () => (meter.open = false);
      },
      newRecognition() {
        const run = {
          start: () => clock.after(0, () => run.onstart()),
          stop() {},
          abort() {},
        };
        runs.push(run);
        return run;
      },
    }),
    clock,
  );
  return {
    ...app,
    runs,
    meter,
    /** A string is an interim, and [text, confidence] a final. */
    results(ms, list, run = runs.at(-1)) {
      app.at(ms);
      const results = list.map((item) =>
        typeof item === 'string'
          ? { isFinal: false, 0: { transcript: item, confidence: 0.01 } }
          : { isFinal: true, 0: { transcript: item[0], confidence: item[1] } },
      );
      run.onresult({ results });
    },
    end(error?) {
      const run = runs.at(-1);
      if (error) run.onerror({ error });
      run.onend();
    },
  };
}

describe('iOS 17', () => {
  it('acts on a growing transcript, and takes times and scores from the final that it forces', async () => {
    const ios = phone({ isIos: true });
    ios.interim(1900, 'Go');
    ios.interim(1950, 'Go');
    ios.interim(4400, 'Go check');
    ios.interim(4700, 'Go Czech');
    ios.interim(15_000, 'Go check check');
    ios.interim(19_300, 'Go check check check done');
    expect(ios.log).toEqual(['listening', 'go', 'check', 'check', 'check', 'done']);

    ios.native.onStop = () => {
      const words = ['Go', 'check', 'check', 'check', 'done'];
      const starts = [1000, 4000, 14_100, 17_900, 18_400];
      ios.timed(
        true,
        words.map((word, index) => [word, starts[index], 0.8]),
      );
      ios.end();
    };
    const settled = ios.listener.settle();
    ios.at(20_100);
    await settled;
    expect(ios.marks()).toEqual([
      'go 1000',
      'check 4000',
      'check 14100',
      'check 17900',
      'done 18400',
    ]);
    expect(ios.accepted()).toMatchObject(
      Array(5).fill({ source: 'word', confidence: 0.8, settled: true }),
    );
    expect(ios.native.starts).toHaveLength(2);
    expect(ios.log).toHaveLength(6);
  });

  it('keeps earlier words when the transcript starts afresh with no final', () => {
    const ios = phone({ isIos: true });
    ios.interim(1700, 'Go');
    ios.interim(3700, 'Check');
    ios.interim(3900, 'Check');
    ios.interim(12_700, 'Check');
    ios.at(13_500);
    ios.timed(false, [['Check', 12_050, 0.9]]);
    ios.interim(14_200, 'Check');
    ios.interim(17_700, 'Done');
    expect(ios.marks()).toEqual([
      'go 1000',
      'check 3000',
      'check 12050',
      'check 13502',
      'done 17002',
    ]);
  });

  it('restarts at the one-minute limit, and counts word times from the new run', () => {
    const ios = phone({ isIos: true, onDevice: false });
    ios.interim(1700, 'Go');
    ios.interim(9700, 'Go check');
    ios.at(60_000);
    ios.end('audio-capture');
    ios.interim(65_400, 'Check');
    ios.timed(true, [['Check', 5000, 0.9]]);
    expect(ios.marks()).toEqual(['go 1000', 'check 9000', 'check 65000']);
    expect(ios.log).toEqual(['listening', 'go', 'check', 'check']);
  });

  it('settles in 1.5 s when no final comes, and drops the one that comes later', async () => {
    const ios = phone({ isIos: true });
    ios.native.onStop = () => {};
    ios.interim(5700, 'Stop');
    const settled = ios.listener.settle();
    ios.at(7200);
    await settled;
    ios.timed(true, [['Stop', 5100, 0.9]]);
    ios.at(8000);
    expect(ios.accepted()).toMatchObject([{ word: 'stop', atMs: 5000, settled: true }]);
    expect(ios.native.starts).toHaveLength(2);
  });

  it('closes a run that is stopped before it has started, and lets the next one wait its turn', () => {
    const ios = phone({ isIos: true });
    ios.listener.start('en-GB');
    expect([ios.native.aborts, ios.native.starts.length]).toEqual([0, 1]);
    ios.interim(1700, 'Go');
    expect([ios.native.aborts, ios.native.starts.at(-1).lang]).toEqual([1, 'en-GB']);
    expect(ios.log).toEqual(['listening', 'go']);
  });

  it('asks for a final when talk has made the transcript long', () => {
    const ios = phone({ isIos: true });
    ios.interim(40_000, 'talk '.repeat(101));
    ios.at(41_000);
    expect([ios.native.stops, ios.native.starts.length]).toEqual([1, 2]);
  });

  it('is lost to a phone call, with its words settled first', () => {
    const ios = phone({ isIos: true });
    ios.interim(1700, 'Go');
    ios.end('interrupted');
    expect(ios.log).toEqual(['listening', 'go', 'lost interrupted']);
    expect(ios.accepted()).toMatchObject([{ settled: true }]);
  });

  it('ignores the app’s own speech, and listens again when that interrupts it', () => {
    const ios = phone({ isIos: true });
    ios.at(1000);
    const spoken = ios.listener.ignoreOwnSpeech('twelve point oh');
    ios.at(2200);
    spoken();
    ios.interim(2500, '12 go');
    ios.end('interrupted');
    ios.interim(4700, 'Go');
    expect(ios.log).toEqual(['listening', 'go']);
    expect(ios.marks()).toEqual(['go 4000']);
  });
});

describe('iOS 18', () => {
  it('confirms at each pause, copes with a missing final, and ignores the last one repeated', () => {
    const ios = phone({ isIos: true });
    ios.interim(1500, 'Go');
    ios.at(3000);
    ios.timed(true, [['Go', 1000, 0.9]]);
    ios.interim(4700, ' Check');
    ios.interim(11_700, ' Check');
    ios.interim(12_300, ' Check check');
    ios.at(13_800);
    ios.timed(true, [
      ['Check', 11_100, 0.7],
      ['check', 11_600, 0.9],
    ]);
    ios.interim(16_000, ' Done');
    ios.at(17_000);
    ios.timed(true, [['Done', 15_200, 0.9]]);
    ios.at(25_000);
    ios.timed(true, [['Done', 15_200, 0.9]]);
    expect(ios.marks()).toEqual([
      'go 1000',
      'check 4008',
      'check 11100',
      'check 11600',
      'done 15200',
    ]);
  });

  it('withdraws a word by its own score, and not by the sentence’s', () => {
    const ios = phone({ isIos: true });
    ios.interim(2700, 'Check stop');
    ios.timed(
      true,
      [
        ['Check', 1500, 0.6],
        ['stop', 2000, 0.59],
      ],
      0.595,
    );
    expect(ios.log).toEqual(['listening', 'check', 'stop', 'withdrawn stop']);
  });

  it('ignores the second of two words that the recogniser times under 300 ms apart', () => {
    const ios = phone({ isIos: true });
    ios.at(3000);
    ios.timed(true, [
      ['Check', 2000, 0.9],
      ['check', 2299, 0.9],
    ]);
    expect(ios.marks()).toEqual(['check 2000']);
  });
});

describe('iOS', () => {
  it.each([
    ['network', 'Connection to speech process was invalidated or interrupted.', false, 'failed'],
    ['audio-capture', 'The operation couldn’t be completed.', true, 'failed'],
    ['audio-capture', 'Audio route changed and failed to restart the audio engine', true, 'failed'],
    ['audio-capture', 'The audio input is busy', true, 'busy'],
    ['service-not-allowed', 'Recognizer is unavailable', false, 'network'],
    ['service-not-allowed', 'Recognizer is unavailable', true, 'failed'],
  ])('takes %s, “%s”, for what it is', (error, message, onDevice, reason) => {
    const ios = phone({ isIos: true, onDevice });
    ios.native.onStart = () => ios.end(error, message);
    ios.at(5000);
    expect(ios.log).toEqual(['listening', `lost ${reason}`]);
  });

  it('allows for the audio that a change of route leaves out of its word times', () => {
    const ios = phone({ isIos: true });
    ios.levels(100, 5000);
    ios.levels(5900, 10_500);
    ios.timed(true, [
      ['Go', 1000, 0.9],
      ['stop', 9200, 0.9],
    ]);
    expect(ios.marks()).toEqual(['go 1000', 'stop 10000']);
  });

  it('doesn’t take a stalled screen for a change of route', () => {
    const ios = phone({ isIos: true });
    ios.levels(100, 5000);
    for (let held = 0; held < 8; held++) ios.levels(5850, 5850);
    ios.levels(5900, 10_500);
    ios.timed(true, [['Stop', 10_000, 0.9]]);
    expect(ios.marks()).toEqual(['stop 10000']);
  });
});

describe.each([true, false])('a recogniser that stops working (iOS: %s)', (isIos) => {
  function inSolve() {
    const device = phone({ isIos });
    device.final(1700, 'go', 0.9);
    return device;
  }

  it('is lost within 5 s when its restart hangs', () => {
    const device = inSolve();
    device.native.hangs = true;
    device.end();
    device.at(6700);
    expect(device.log).toEqual(['listening', 'go', 'lost failed']);
  });

  it.each([50, 700, 2000])('is lost within 5 s of failing, when each run lasts %i ms', (ms) => {
    const device = inSolve();
    device.native.onStart = () => device.clock.after(ms, () => device.end('client'));
    device.end();
    device.at(1700 + ms + 5000);
    expect(device.log).toEqual(['listening', 'go', 'lost failed']);
  });

  it('gives a hint within 5 s of speech that brings no word, until words come again', () => {
    const device = inSolve();
    device.levels(1800, 9900);
    expect(device.log).toEqual(['listening', 'go']);
    device.levels(10_000, 10_300, 8);
    device.levels(10_400, 15_000);
    expect(device.log.at(-1)).toBe('hint');
    device.levels(15_100, 15_400, 8);
    device.final(15_500, 'check', 0.9);
    device.levels(15_500, 25_000);
    expect(device.log).toEqual(['listening', 'go', 'hint', 'hint gone', 'check']);
  });
});

describe('Android 12 and earlier', () => {
  it('runs a three-minute solve that is mostly silence, restarting after each final and timeout', () => {
    const android = phone({ isIos: false, onDevice: false });
    const words = { 0: 'go', 30: 'check', 110: 'check', 150: 'check', 180: 'done' };
    for (let second = 0; second <= 180; second += 10) {
      const word = words[second];
      if (word) {
        android.interim(second * 1000 + 1700, word);
        android.final(second * 1000 + 2400, word, 0);
      }
      android.at(second * 1000 + 2500);
      android.end(word ? undefined : 'speech-timeout');
    }
    expect(android.marks()).toEqual([
      'go 1000',
      'check 31000',
      'check 111000',
      'check 151000',
      'done 181000',
    ]);
    expect(android.log).toEqual(['listening', 'go', 'check', 'check', 'check', 'done']);
    expect(android.native.starts).toHaveLength(20);
  });

  it('counts the same word again after a restart, but not a late result of the run before', () => {
    const android = phone({ isIos: false });
    android.final(1700, 'check', 0.9);
    android.end();
    android.events.emit('result', {
      isFinal: true,
      results: [{ transcript: 'check', segments: [] }],
    });
    android.end();
    android.final(2200, 'check', 0.9);
    expect(android.marks()).toEqual(['check 1000', 'check 1500']);
    expect(android.native.starts).toHaveLength(2);
  });
});

describe('Android 13', () => {
  it('takes a final with no score as confirmation, and survives no-match in mid-solve', () => {
    const android = phone({ isIos: false });
    android.interim(1700, 'go');
    android.final(2500, 'go', 0);
    android.interim(4700, 'check');
    android.events.emit('nomatch', null);
    android.end('no-speech');
    android.interim(9700, 'check');
    android.interim(10_300, 'check check');
    android.final(11_000, 'check check', 0);
    expect(android.marks()).toEqual(['go 1000', 'check 4000', 'check 9000', 'check 9600']);
    expect(android.accepted().every(({ settled }) => settled)).toBe(true);
  });

  it('rides out a busy microphone that comes back, and is lost to one that doesn’t', () => {
    const android = phone({ isIos: false });
    android.at(1000);
    android.native.refusal = 'busy';
    android.end('busy');
    android.at(1300);
    android.native.refusal = null;
    android.final(3700, 'check', 0.9);
    android.native.refusal = 'busy';
    android.end('busy');
    android.at(60_000);
    expect(android.log).toEqual(['listening', 'check', 'lost busy']);
  });

  it('is lost, and doesn’t restart for ever, when every run at once says no match', () => {
    const android = phone({ isIos: false });
    android.native.onStart = () =>
      android.clock.after(60, () => {
        android.events.emit('nomatch', null);
        android.end('no-speech');
      });
    android.at(60_000);
    expect(android.log).toEqual(['listening', 'lost failed']);
    expect(android.native.starts).toHaveLength(4);
  });

  it('doesn’t blame the network when its on-device service disconnects', () => {
    const android = phone({ isIos: false });
    android.native.refusal = 'network';
    android.at(5000);
    expect(android.log).toEqual(['lost failed']);
  });

  it('asks to stay on the device, and never to record', () => {
    expect(phone({ isIos: false }).native.starts).toMatchObject([
      { lang: 'en-US', requiresOnDeviceRecognition: true, recordingOptions: { persist: false } },
    ]);
  });
});

describe('Android 14', () => {
  it('uses word starts, and the sentence’s score where a word’s is −1', () => {
    const android = phone({ isIos: false });
    android.interim(2100, 'go');
    android.timed(true, [['go', 1000, -1]], 0.92);
    android.interim(5400, 'stop');
    android.timed(true, [['stop', 5000, -1]], 0.3);
    expect(android.accepted()).toMatchObject([
      { word: 'go', atMs: 1000, source: 'word', confidence: 0.92 },
    ]);
    expect(android.log.at(-1)).toBe('withdrawn stop');
  });

  it('waits for the Stop’s own final, which asking for it would lose', async () => {
    const android = phone({ isIos: false });
    android.interim(1400, 'go');
    android.timed(true, [['go', 1000, -1]], 0.9);
    android.interim(11_412, 'stop');
    const settled = android.listener.settle();
    android.at(12_700);
    android.timed(true, [['stop', 11_000, -1]], 0.9);
    await settled;
    expect(android.marks()).toEqual(['go 1000', 'stop 11000']);
    expect([android.native.stops, android.native.starts.length]).toEqual([0, 1]);
  });

  it('falls back on the delay when a word time can’t be true', () => {
    const android = phone({ isIos: false });
    android.interim(30_700, 'check');
    android.timed(true, [['check', 420, -1]]);
    android.interim(40_700, 'check');
    android.timed(true, [['check', 99_000, -1]]);
    expect(android.marks()).toEqual(['check 30000', 'check 40000']);
  });
});

describe('Chrome', () => {
  it('follows interims that are rewritten, and dates a word from its first guess', () => {
    const web = chrome();
    const go = ['go', 0.9];
    web.results(1700, ['go']);
    web.results(2400, [go]);
    web.results(4700, [go, ' chuck']);
    web.results(5600, [go, [' check', 0.8]]);
    web.results(8700, [go, [' check', 0.8], ' stop']);
    web.results(8900, [go, [' check', 0.8], ' stuff', ' like']);
    expect(web.marks()).toEqual(['go 1000', 'check 4000']);
    expect(web.log).toEqual(['listening', 'go', 'check', 'stop', 'withdrawn stop']);
    expect(web.runs[0].processLocally).toBe(true);
  });

  it('keeps a Done that arrives together with a Check', () => {
    const web = chrome();
    web.results(9700, [['check check done', 1]]);
    expect(web.marks()).toEqual(['check 8200', 'check 8600', 'done 9000']);
  });

  it('restarts after silence, and drops what the old run sends late', () => {
    const web = chrome();
    web.results(1700, ['check']);
    web.end('no-speech');
    web.results(2000, [['check', 0.9]], web.runs[0]);
    web.runs[0].onend();
    web.results(6700, [['check', 0.9]]);
    expect(web.marks()).toEqual(['check 1000', 'check 6000']);
    expect(web.runs).toHaveLength(2);
  });

  it('makes one mark of the finals that Android repeats', () => {
    const web = chrome({ userAgent: 'Android Chrome' });
    const list = [];
    const add = (ms, ...final) => web.results(ms, (list.push(final), list));
    add(1700, 'check', 0);
    add(2100, 'check', 0);
    add(2600, 'check', 0.9);
    add(3400, 'check', 0.9);
    add(7700, 'check', 0);
    add(8300, 'check done', 0);
    add(9000, 'check done', 0.9);
    expect(web.marks()).toEqual(['check 1000', 'check 7000', 'done 7600']);
  });

  it('keeps each word when Android scores none of its finals', () => {
    const web = chrome({ userAgent: 'Android Chrome' });
    const list = [];
    const add = (ms, text) => web.results(ms, (list.push([text, 0]), list));
    add(1700, 'go');
    add(2100, 'go');
    add(4200, 'check');
    add(8700, 'check');
    expect(web.marks()).toEqual(['go 1000', 'check 3500', 'check 8000']);
  });

  it('withdraws an interim that is taken off the list', () => {
    const web = chrome();
    web.results(1700, [['go', 0.9]]);
    web.results(4700, [['go', 0.9], ' stop']);
    web.results(4900, [['go', 0.9]]);
    web.end('no-speech');
    expect(web.marks()).toEqual(['go 1000']);
  });

  it('gives up the meter on a phone whose recogniser hears nothing beside it', () => {
    const web = chrome({ userAgent: 'Android Chrome' });
    for (let ms = 10; ms < 5000; ms += 10) {
      web.at(ms);
      web.meter.send({ db: ms > 2000 && ms < 2300 ? -20 : -60, hissDb: -70 });
    }
    web.end('no-speech');
    expect(web.meter.open).toBe(false);
    expect(web.runs).toHaveLength(2);
  });

  it.each([
    ['not-allowed', 'permission', 1],
    ['language-not-supported', 'language', 1],
    ['network', 'network', 4],
  ])('reports %s as lost', (error, reason, tries) => {
    const web = chrome({ onDevice: false });
    for (let attempt = 1; attempt <= tries; attempt++) {
      web.at(attempt * 1000);
      web.end(error);
    }
    expect(web.log).toEqual(['listening', `lost ${reason}`]);
    expect(web.meter.open).toBe(false);
  });
});
