module.exports = {
  projects: ['<rootDir>/__tests__/app', '<rootDir>/__tests__/server'],
};
