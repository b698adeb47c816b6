// npm runs this when it makes a package, from a checkout or from a git URL, and also after every
// install in a checkout, where a build would only be in the way.
import { execSync } from 'node:child_process';

const { npm_command: command, npm_config_local_prefix: project } = process.env;

if (command === 'pack' || command === 'publish' || project !== process.cwd()) {
  // Settings of the outer command, such as --global or --dry-run, are not meant for the build.
  const outer = /^npm_config_(global|location|prefix|local_prefix|omit|dry_run|json)$/;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !outer.test(name)));
  // Standard output is where `npm pack` prints the file's name.
  execSync('npm run build', { env, stdio: ['ignore', process.stderr, process.stderr] });
}
