import dotenv from 'dotenv';
import { SetupError } from '../config/settings.js';

/** Loads `.env` and runs `command`. A SetupError prints its message alone and exits with 1. */
export async function runCommand(command) {
  dotenv.config({ quiet: true });
  try {
    await command();
  } catch (error) {
    if (error.syscall === 'listen')
      console.error(`Cannot listen on HOST and PORT: ${error.message}`);
    else console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
