import { useEffect, useState } from 'react';
import { formatStopwatch } from '../i18n/formatDuration';
import { MS_PER_SECOND } from '../utils/time';
import { AppText, type AppTextProps } from './AppText';
import { styles } from './styles/ElapsedTime.styles';

interface ElapsedTimeProps extends AppTextProps {
  startTimestamp: string;
}

/** A stopwatch that re-renders only itself, once a second. */
export function ElapsedTime({ startTimestamp, style, ...textProps }: ElapsedTimeProps) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), MS_PER_SECOND);
    return () => clearInterval(intervalId);
  }, []);

  const elapsedSeconds = Math.max(0, now - Date.parse(startTimestamp)) / MS_PER_SECOND;
  return (
    <AppText role="timer" style={[styles.digits, style]} {...textProps}>
      {formatStopwatch(Math.round(elapsedSeconds))}
    </AppText>
  );
}
