// `node --import ./server/registerBabel.js` runs src/ without a build.
import { register } from 'node:module';

register('./babelHooks.js', import.meta.url);
