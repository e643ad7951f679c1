import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Capabilities, WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';

const ENGINES = {
  firefox: {
    program: 'geckodriver',
    capabilities: {
      'moz:firefoxOptions': {
        prefs: {
          'media.navigator.permission.disabled': true,
          // Records are seeded from /health, and the JSON viewer would give it another origin.
          'devtools.jsonview.enabled': false,
        },
      },
    },
  },
  webkit: {
    program: 'WebKitWebDriver',
    capabilities: {
      'webkitgtk:browserOptions': {
        binary: `/usr/lib/${process.arch === 'arm64' ? 'aarch64' : 'x86_64'}-linux-gnu/webkit2gtk-4.1/MiniBrowser`,
        args: ['--automation', '--autoplay-policy=allow'],
      },
    },
  },
};

export type EngineName = keyof typeof ENGINES;

export interface RunningBrowser {
  driver: WebDriver;
  stop(): Promise<void>;
}

/** The system's own browser, in a window as near a phone's as it allows. */
export async function startBrowser(engine: EngineName): Promise<RunningBrowser> {
  const { program, capabilities } = ENGINES[engine];
  const port = await findFreePort();
  const service = spawn(program, [`--port=${port}`], { stdio: 'ignore' });
  const exited = once(service, 'exit');
  const url = `http://127.0.0.1:${port}`;
  await waitForServer(url, 60_000);
  const driver = WebDriver.createSession(
    new Executor(new HttpClient(url)),
    new Capabilities(capabilities),
  );
  await driver.manage().window().setRect({ width: 500, height: 1000 });
  return {
    driver,
    async stop() {
      await driver.quit().finally(() => service.kill());
      await exited;
    },
  };
}
