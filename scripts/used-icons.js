import { readFileSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const GLYPH_MAP =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

function quotedWordsUnder(folder) {
  const words = readdirSync(folder, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .flatMap((name) => readFileSync(join(folder, name), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g));
  return new Set(words);
}

/** A Vite plugin that cuts Ionicons down to the icons that the app's source names in full. */
export function usedIconsOnly(app) {
  const words = quotedWordsUnder(join(app, 'src'));
  const glyphs = Object.entries(createRequire(join(app, 'package.json'))(GLYPH_MAP)).filter(
    ([name]) => words.has(name),
  );
  return {
    name: 'used-icons-only',
    enforce: 'pre',
    load: {
      filter: { id: /\/Ionicons\.(json|ttf)$/ },
      async handler(path) {
        if (path.endsWith('.json')) return JSON.stringify(Object.fromEntries(glyphs));
        const characters = String.fromCodePoint(...glyphs.map(([, code]) => code));
        const source = await subsetFont(readFileSync(path), characters, { targetFormat: 'woff2' });
        const file = this.emitFile({ type: 'asset', name: 'Ionicons.woff2', source });
        return `export default import.meta.ROLLUP_FILE_URL_${file};`;
      },
    },
  };
}
