/** Returns a stopped clock that is set back to `initialTime` before each test. */
export function setUpTestClock(initialTime) {
  let currentTime = new Date(initialTime);
  const clock = {
    getCurrentTime: () => currentTime,
    setCurrentTime(time) {
      currentTime = new Date(time);
    },
  };
  beforeEach(() => clock.setCurrentTime(initialTime));
  return clock;
}
