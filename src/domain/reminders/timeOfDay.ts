export interface TimeOfDay {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

/** `text` has the stored form "HH:mm". */
export function parseTimeOfDay(text: string): TimeOfDay {
  const [hour, minute] = text.split(':');
  return { hour: Number(hour), minute: Number(minute) };
}

/** Formats "09:05". */
export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}
