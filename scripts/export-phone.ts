import { listFiles } from './build/files';
import { run } from './run';

const OUTPUT = '.expo/phone';

// Catches imports that only the web accepts, and syntax that Hermes cannot compile.
run(`expo export --platform android --platform ios --output-dir ${OUTPUT}`, 'apps/app');

const files = await listFiles(`apps/app/${OUTPUT}`);
for (const platform of ['android', 'ios']) {
  if (!files.some((file) => file.includes(platform) && file.endsWith('.hbc'))) {
    throw new Error(`The export has no Hermes bytecode for ${platform}`);
  }
}

// The editor's page is compiled apart from the web app, so it gets a run of its own.
run(`tsx tests/phone/editor-page.ts apps/app/${OUTPUT}`);
run('tsx tests/phone/native-projects.ts');
