/** These stop a child process's clock at its TEST_SYSTEM_TIME environment variable. */
export const SYSTEM_TIME_NODE_ARGUMENTS = [
  '--no-warnings',
  '--import=./__tests__/support/setSystemTime.ts',
];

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
