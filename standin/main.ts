import { readSettings } from '@backend/core/settings';
import { startStandin } from './standin';

const standin = await startStandin({ port: readSettings(process.env).port, webRoot: process.env.WEB_ROOT });
console.log(`Stand-in ready at ${standin.url}`);
