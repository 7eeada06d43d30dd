import { readAdhanRecording } from '../plugins/adhanSound.cjs';

function findSoundProblem(env) {
  if (!env.ADHAN_SOUND) {
    return 'Set ADHAN_SOUND to the path of an adhan recording: a PCM WAV file under 30 seconds.';
  }
  try {
    readAdhanRecording(env);
    return null;
  } catch (error) {
    return error.message;
  }
}

const isHttpsUrl = (text) => URL.canParse(text) && new URL(text).protocol === 'https:';

/** Returns one sentence for each setting in `env` that a phone release cannot be built with. */
export function listReleaseProblems(env) {
  return [
    findSoundProblem(env),
    !env.ADHAN_SOUND_CREDIT?.trim() &&
      "Set ADHAN_SOUND_CREDIT to the recording's title, author and licence, which About shows.",
    !isHttpsUrl(env.EXPO_PUBLIC_API_URL) &&
      "Set EXPO_PUBLIC_API_URL to the server's https:// address.",
  ].filter(Boolean);
}
