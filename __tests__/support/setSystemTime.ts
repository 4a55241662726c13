import { mock } from 'node:test';

// Loaded with `--import` into a server process, whose workload would otherwise depend on the date.
mock.timers.enable({ apis: ['Date'], now: new Date(`${process.env.TEST_SYSTEM_TIME}`) });
