afterEach(() => {
  setTimeZone('UTC');
});
