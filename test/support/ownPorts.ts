// Import this first: tests take the next block of ports, so that `npm start` can run beside them.
process.env.SALUSALO_PORT ??= '4720';
delete process.env.SALUSALO_HOST;
