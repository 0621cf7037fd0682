import { readFileSync } from 'node:fs';

// Loaded into the server under test, so that a week can pass in seconds.
const realNow = Date.now;
Date.now = () => realNow() + Number(readFileSync(process.env.CLOCK_SHIFT_FILE, 'utf8'));
