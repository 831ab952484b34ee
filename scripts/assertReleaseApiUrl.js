const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

/** The files that react-native-dotenv reads for a release; later ones win. */
const ENV_FILE_NAMES = [
  '.env',
  '.env.production',
  '.env.local',
  '.env.production.local',
];

const readApiUrl = projectDirectory =>
  ENV_FILE_NAMES.map(fileName => path.join(projectDirectory, fileName))
    .filter(existsSync)
    .map(filePath => parseEnv(readFileSync(filePath, 'utf8')).API_URL)
    .findLast(Boolean);

/** babel.config.js calls this, so that it stops Gradle and Xcode builds alike. */
const assertReleaseApiUrl = (projectDirectory, environment = process.env) => {
  const apiUrl = environment.API_URL || readApiUrl(projectDirectory) || '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build requires an HTTPS address as API_URL in .env, received "${apiUrl}"`,
    );
  }
};

module.exports = { assertReleaseApiUrl };
