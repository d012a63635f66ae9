import { SECONDS_PER_DAY, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../utils/time';
import { i18n } from './i18n';

const UNIT_SECONDS = {
  days: SECONDS_PER_DAY,
  hours: SECONDS_PER_HOUR,
  minutes: SECONDS_PER_MINUTE,
  seconds: 1,
};

type Unit = keyof typeof UNIT_SECONDS;

function formatUnitPair(seconds: number, majorUnit: Unit, minorUnit: Unit): string {
  const minorUnitsPerMajor = UNIT_SECONDS[majorUnit] / UNIT_SECONDS[minorUnit];
  const totalMinorCount = Math.round(seconds / UNIT_SECONDS[minorUnit]);
  const majorCount = Math.floor(totalMinorCount / minorUnitsPerMajor);
  const minorCount = totalMinorCount % minorUnitsPerMajor;
  const majorText = i18n.t(`common.duration.${majorUnit}`, { value: majorCount });
  if (minorCount === 0) {
    return majorText;
  }
  const minorText = i18n.t(`common.duration.${minorUnit}`, { value: minorCount });
  return majorCount === 0 ? minorText : `${majorText} ${minorText}`;
}

/** Formats a measured length: "45s", "25m 30s", "7h 40m", "230h". */
export function formatDuration(seconds: number): string {
  if (seconds <= -1) {
    return `-${formatDuration(-seconds)}`;
  }
  return Math.round(seconds) < SECONDS_PER_HOUR
    ? formatUnitPair(Math.abs(seconds), 'minutes', 'seconds')
    : formatUnitPair(seconds, 'hours', 'minutes');
}

/** Formats the time between two instants: "12m", "5h 10m", "3d 4h". */
export function formatInterval(seconds: number): string {
  if (seconds < SECONDS_PER_MINUTE) {
    return formatDuration(seconds);
  }
  return seconds < SECONDS_PER_DAY
    ? formatUnitPair(seconds, 'hours', 'minutes')
    : formatUnitPair(seconds, 'days', 'hours');
}

/** Formats whole seconds as "04:09" or "1:04:09". */
export function formatStopwatch(seconds: number): string {
  const hours = Math.floor(seconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((seconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const text = [minutes, seconds % SECONDS_PER_MINUTE]
    .map(count => String(count).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${text}` : text;
}
