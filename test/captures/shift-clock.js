// Preloaded into the built backend, so that its clock starts at START_TIME.
const getRealTime = Date.now;
const offsetMs = Date.parse(process.env.START_TIME) - getRealTime();

Date.now = () => getRealTime() + offsetMs;
