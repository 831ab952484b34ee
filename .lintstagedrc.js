module.exports = {
  '*.{js,ts,tsx}': [
    'eslint --fix --max-warnings=0 --no-warn-ignored',
    'prettier --write',
  ],
  '*.{css,html,json,md,mts}': 'prettier --write',
  '*.go': 'gofmt -w',
};
