import type { Translate } from '@/i18n/translator';

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function splitSeconds(totalSeconds: number) {
  const wholeSeconds = Math.round(totalSeconds);
  return {
    hours: Math.floor(wholeSeconds / 3600),
    minutes: Math.floor(wholeSeconds / 60) % 60,
    seconds: wholeSeconds % 60,
  };
}

/** `0:50`, `12:05` or `1:02:05`. */
export function formatStopwatch(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const leadingUnits = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${leadingUnits}:${padTwoDigits(seconds)}`;
}

/** `45 min`, `2 h` or `1 h 20 min`. */
export function formatHoursAndMinutes(t: Translate, totalMinutes: number): string {
  const { hours, minutes } = splitSeconds(Math.round(totalMinutes) * 60);
  const hoursText = t('format.hours', { value: hours });
  const minutesText = t('format.minutes', { value: minutes });
  if (hours === 0) return minutesText;
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** The two largest units in words, for speech and screen readers: `4 minutes 5 seconds`. */
export function formatSpokenDuration(t: Translate, totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const minutesText = t('format.spoken.minutes', { count: minutes });
  if (hours > 0) {
    const hoursText = t('format.spoken.hours', { count: hours });
    return minutes === 0
      ? hoursText
      : t('format.spoken.pair', { first: hoursText, second: minutesText });
  }
  const secondsText = t('format.spoken.seconds', { count: seconds });
  if (minutes === 0) return secondsText;
  return seconds === 0
    ? minutesText
    : t('format.spoken.pair', { first: minutesText, second: secondsText });
}
