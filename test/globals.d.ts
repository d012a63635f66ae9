/** Sets the IANA time zone of Date and Intl until the test ends. The default is UTC. */
declare function setTimeZone(timeZone: string): void;
