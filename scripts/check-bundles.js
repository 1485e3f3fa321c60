// Checks the output of `expo export --source-maps`: each platform's bundle must hold nothing from dev/ or test/.
const fs = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_SOURCE = /^\/?(dev|test)\//;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist', '_expo', 'static', 'js', platform);
  const sources = fs
    .readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(directory, name), 'utf8')).sources);

  if (!sources.includes('/App.js')) throw new Error(`The ${platform} source map does not list /App.js`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
