import { formatInteger } from './formatNumber';

type DurationParts = { hours: number; minutes: number; seconds: number };

const splitDuration = (durationSec: number): DurationParts => ({
  hours: Math.floor(durationSec / 3600),
  minutes: Math.floor(durationSec / 60) % 60,
  seconds: Math.floor(durationSec) % 60,
});

const padDigits = (value: number): string => String(value).padStart(2, '0');

/** `6:42`, `1:06:42` */
export const formatClock = (durationSec: number): string => {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}`
    : `${minutes}:${padDigits(seconds)}`;
};

/** `06:42`, `1:06:42`: a running timer keeps its width for the first hour. */
export const formatTimer = (durationSec: number): string =>
  formatClock(durationSec).padStart('00:00'.length, '0');

/** `59 s`, `45 min`, `1 h 15 min`, `130 h` */
export const formatDuration = (durationSec: number): string => {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  if (hours === 0) {
    return minutes === 0 ? `${seconds} s` : `${minutes} min`;
  }
  const hoursText = `${formatInteger(hours)} h`;
  return minutes === 0 ? hoursText : `${hoursText} ${minutes} min`;
};

/** As `formatDuration`, but with the seconds under an hour: `10 min 12 s`. */
export const formatExactDuration = (durationSec: number): string => {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return hours === 0 && minutes > 0 && seconds > 0
    ? `${minutes} min ${seconds} s`
    : formatDuration(durationSec);
};

/** A number of hours without its unit: `6.5`, `18`, `130`. */
export const formatHours = (hours: number): string =>
  hours < 100 ? String(Math.round(hours * 10) / 10) : formatInteger(hours);
