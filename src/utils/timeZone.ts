/** An IANA name, such as "America/Sao_Paulo". */
export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
